import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore, type StoreApi } from 'zustand'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { useServices } from '@/features/app/services'
import { updateSettings } from '@/features/app/updateSettings'
import { useSettings } from '@/features/app/useSettings'
import { i18n } from '@/i18n'
import { createPurchaseStore, type PurchaseState } from './purchaseStore'

const PurchaseContext = createContext<StoreApi<PurchaseState> | null>(null)

/** Reads the purchase status on launch, on foreground and when the store reports a change. */
export function PurchaseProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const settings = useSettings()
  const [store] = useState(() =>
    createPurchaseStore({
      billing: services.billing,
      initialAdFree: settings.adFree,
      saveAdFree: (adFree) => updateSettings(services, { adFree }),
      showNotice: (notice) => showSnackbar({ message: i18n.t(`purchase.notices.${notice}`) }),
    }),
  )

  useEffect(() => {
    const refreshStatus = (): void => void store.getState().refreshStatus()
    const unsubscribe = services.billing.subscribe(refreshStatus)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus()
    })
    refreshStatus()
    return () => {
      unsubscribe()
      subscription.remove()
    }
  }, [services, store])

  return <PurchaseContext value={store}>{children}</PurchaseContext>
}

export function usePurchase(): PurchaseState {
  const store = use(PurchaseContext)
  if (!store) throw new Error('usePurchase requires a PurchaseProvider')
  return useStore(store)
}
