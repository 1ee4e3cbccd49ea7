import type { ReactNode } from 'react'
import { NewerDatabaseError } from '@/db/migrate'
import { ErrorScreen } from './ErrorScreen'

interface DatabaseErrorScreenProps {
  error: Error
  onRetry: () => void
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  if (error instanceof NewerDatabaseError)
    return <ErrorScreen kind="newerDatabase" onRetry={onRetry} />
  return <ErrorScreen kind="databaseError" details={error.message} onRetry={onRetry} />
}
