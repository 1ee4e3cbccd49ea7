import { createContext, use, useEffect, useMemo, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { useServices } from '@/features/app/services'
import { startSyncScheduler } from './syncScheduler'
import { createSyncStore, type SyncState, type SyncStore } from './syncStore'

const SyncStoreContext = createContext<SyncStore | null>(null)

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const store = useMemo(() => createSyncStore(services), [services])

  useEffect(() => {
    const scheduler = startSyncScheduler(services, store)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') scheduler.setForeground(appState === 'active')
    })
    return () => {
      subscription.remove()
      scheduler.stopScheduler()
    }
  }, [services, store])

  return <SyncStoreContext value={store}>{children}</SyncStoreContext>
}

export function useSyncState(): SyncState {
  const store = use(SyncStoreContext)
  if (!store) throw new Error('useSyncState requires a SyncProvider')
  return useStore(store)
}
