import { hasUnsyncedTables } from '@/db/syncRepository'
import type { SyncContext } from './syncCommands'
import type { SyncErrorCode } from './syncRun'
import type { SyncState, SyncStore } from './syncStore'

const CHANGE_DEBOUNCE_MS = 2_000
const FIRST_RETRY_DELAY_MS = 5_000
const MAX_RETRY_DELAY_MS = 300_000

/** The failures that can end without an event that the app receives. */
const RETRIED_ERROR_CODES: (SyncErrorCode | null)[] = ['notDownloaded', 'unreachable']

export interface SyncScheduler {
  /** Reports that the app moved to the foreground or the background. */
  setForeground(isForeground: boolean): void
  stopScheduler(): void
}

/** Syncs now, on each move to the foreground or background, after a change, and after a failure. */
export function startSyncScheduler(
  { database, network }: SyncContext,
  store: SyncStore,
): SyncScheduler {
  const { requestSync } = store.getState()
  let isInForeground = true
  let retryDelayMs = FIRST_RETRY_DELAY_MS
  let changeTimer: ReturnType<typeof setTimeout> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  // A sync's own merges are changes too, but they leave no table unsynced.
  async function syncLocalChanges(): Promise<void> {
    // If the query fails, the sync reports the database error.
    if (await hasUnsyncedTables(database).catch(() => true)) await requestSync()
  }

  function scheduleChangeSync(): void {
    clearTimeout(changeTimer)
    // Timers do not fire in the background, where the grid saves its last typed text.
    if (isInForeground) changeTimer = setTimeout(syncLocalChanges, CHANGE_DEBOUNCE_MS)
    else void syncLocalChanges()
  }

  function scheduleRetry({ status, errorCode }: SyncState): void {
    clearTimeout(retryTimer)
    if (status === 'idle') retryDelayMs = FIRST_RETRY_DELAY_MS
    if (status !== 'error' || !RETRIED_ERROR_CODES.includes(errorCode)) return
    retryTimer = setTimeout(requestSync, retryDelayMs)
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
  }

  const unsubscribeFunctions = [
    store.subscribe(scheduleRetry),
    database.subscribe((changes) => {
      const hasTableChange = changes.some((change) => change.type === 'table')
      if (hasTableChange && store.getState().status !== 'off') scheduleChangeSync()
    }),
    network.subscribeToConnection(() => {
      if (store.getState().errorCode !== null) void requestSync()
    }),
  ]
  void requestSync()

  return {
    setForeground(isForeground) {
      isInForeground = isForeground
      void requestSync()
    },
    stopScheduler() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
      clearTimeout(changeTimer)
      clearTimeout(retryTimer)
    },
  }
}
