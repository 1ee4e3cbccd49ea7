import { createStore, type StoreApi } from 'zustand/vanilla'
import { readSettings } from '@/db/settingsRepository'
import { clearSyncFileVersions } from '@/db/syncRepository'
import { updateSettings } from '@/features/app/updateSettings'
import { enableSync, syncTables, type SyncContext } from './syncCommands'
import type { SyncErrorCode, SyncProgress } from './syncRun'

export interface SyncState {
  status: 'off' | 'idle' | 'syncing' | 'error'
  /** Why the last sync failed or, with the status `off`, why sync did not turn on. */
  errorCode: SyncErrorCode | null
  progress: SyncProgress | null
  /** Starts a sync or, during one, queues one more. Resolves when none is left, and never rejects. */
  requestSync: () => Promise<void>
  /** Reads every file again, in case a drive's coarse modification times hid a change. */
  requestFullSync: () => Promise<void>
  /** While sync is already on, lets the user pick another directory. */
  turnSyncOn: () => Promise<void>
  turnSyncOff: () => Promise<void>
}

export type SyncStore = StoreApi<SyncState>

export function createSyncStore(context: SyncContext): SyncStore {
  const { database } = context
  let activeSync: Promise<void> | null = null
  let isSyncRequested = false

  return createStore<SyncState>((set, get) => {
    async function runSync(): Promise<void> {
      if (!(await readSettings(database)).syncEnabled) return
      set({ status: 'syncing', progress: null })
      const result = await syncTables(context, (progress) => set({ progress }))
      if (result === 'canceled' || get().status === 'off') return
      if (result === 'synced') set({ status: 'idle', errorCode: null })
      else set({ status: 'error', errorCode: result })
    }

    async function runRequestedSyncs(): Promise<void> {
      while (isSyncRequested) {
        isSyncRequested = false
        await runSync().catch(() => set({ status: 'error', errorCode: 'localWriteFailed' }))
      }
      activeSync = null
    }

    function requestSync(): Promise<void> {
      isSyncRequested = true
      activeSync ??= runRequestedSyncs()
      return activeSync
    }

    return {
      status: 'off',
      errorCode: null,
      progress: null,
      requestSync,
      async requestFullSync() {
        await database.runTransaction(clearSyncFileVersions)
        void requestSync()
      },
      async turnSyncOn() {
        const errorCode = await enableSync(context)
        set({ errorCode })
        if (errorCode === null) void requestSync()
      },
      async turnSyncOff() {
        await updateSettings(context, { syncEnabled: false })
        set({ status: 'off', errorCode: null })
      },
    }
  })
}
