import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { ThemeProvider } from '@/design/ThemeProvider'
import { ErrorScreen } from './ErrorScreen'

/** Replaces the root layout with its providers, so it provides the theme itself. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider appearance="system">
      <ErrorScreen kind="crash" details={error.message} onRetry={() => void retry()} />
    </ThemeProvider>
  )
}
