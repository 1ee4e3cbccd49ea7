import type { ReactNode } from 'react'
import { NewerDatabaseError } from '@/db/migrate'
import { ErrorScreen } from './ErrorScreen'

interface DatabaseErrorScreenProps {
  error: unknown
  onRetry: () => void
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  if (error instanceof NewerDatabaseError)
    return <ErrorScreen kind="newerDatabase" onRetry={onRetry} />
  const details = error instanceof Error ? error.message : undefined
  return <ErrorScreen kind="databaseError" details={details} onRetry={onRetry} />
}
