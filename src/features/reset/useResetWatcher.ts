import { useEffect } from 'react'
import { AppState } from 'react-native'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { useServices } from '@/features/app/services'
import { announceResets } from './announceResets'
import { refreshTables } from './refreshTables'

/** While the app is visible, records resets as they become due and offers to undo them. */
export function useResetWatcher(): void {
  const services = useServices()

  useEffect(() => {
    let pendingRefreshCount = 0
    let hasReportedFailure = false

    // A refresh announces when it ends, so that one snackbar covers everything that it recorded.
    function announceWhenIdle(): void {
      if (AppState.currentState !== 'active' || pendingRefreshCount > 0) return
      announceResets(services).catch(reportSaveFailure)
    }

    async function refreshWhenVisible(): Promise<void> {
      if (AppState.currentState !== 'active') return
      pendingRefreshCount++
      try {
        await refreshTables(services)
        hasReportedFailure = false
      } catch {
        // The refresh repeats each minute, and a full disk fails it each time.
        if (!hasReportedFailure) reportSaveFailure()
        hasReportedFailure = true
      }
      pendingRefreshCount--
      announceWhenIdle()
    }

    announceWhenIdle()
    const subscription = AppState.addEventListener('change', refreshWhenVisible)
    const unsubscribeFromClock = services.clock.subscribe(refreshWhenVisible)
    const unsubscribeFromDatabase = services.database.subscribe((changes) => {
      if (changes.some((change) => change.type === 'history')) announceWhenIdle()
    })
    return () => {
      subscription.remove()
      unsubscribeFromClock()
      unsubscribeFromDatabase()
    }
  }, [services])
}
