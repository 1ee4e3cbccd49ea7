import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Billing, BillingResult, PurchaseStatus } from '@/platform/billing/Billing'

type BillingRequest = 'purchase' | 'restore'

/** A key under `purchase.notices` in the translations. */
type PurchaseNotice = `${BillingRequest}.${BillingResult | 'failed'}` | 'saveFailed'

type Price = { state: 'loading' } | { state: 'unavailable' } | { state: 'loaded'; text: string }

export interface PurchaseState {
  status: PurchaseStatus
  price: Price
  activeRequest: BillingRequest | null
  loadPrice: () => Promise<void>
  refreshStatus: () => Promise<void>
  /** Does nothing while another request is active. */
  sendRequest: (request: BillingRequest) => Promise<void>
}

interface PurchaseDependencies {
  billing: Billing
  /** The stored `adFree` setting, which holds until the store says otherwise. */
  initialAdFree: boolean
  saveAdFree: (adFree: boolean) => Promise<void>
  showNotice: (notice: PurchaseNotice) => void
}

/** Offline, the store's empty cache reads as 'notOwned'. Only a price request needs a connection. */
async function assertStoreReachable(billing: Billing): Promise<void> {
  await billing.getProductPrice()
}

async function restorePurchases(billing: Billing): Promise<BillingResult> {
  const result = await billing.restorePurchases()
  if (result === 'notOwned') await assertStoreReachable(billing)
  return result
}

/** Returns null when the store gives no reliable answer, so that `currentStatus` stays. */
async function readStatus(
  billing: Billing,
  currentStatus: PurchaseStatus,
): Promise<PurchaseStatus | null> {
  try {
    const status = await billing.getPurchaseStatus()
    if (status === 'notOwned' && currentStatus !== 'notOwned') await assertStoreReachable(billing)
    return status
  } catch {
    return null
  }
}

export function createPurchaseStore({
  billing,
  initialAdFree,
  saveAdFree,
  showNotice,
}: PurchaseDependencies): StoreApi<PurchaseState> {
  let savedAdFree = initialAdFree
  // Closing a store dialog also starts a refresh, whose older answer must not replace the result.
  let latestReadId = 0

  return createStore<PurchaseState>((set, get) => {
    async function applyStatus(status: PurchaseStatus): Promise<void> {
      latestReadId += 1
      set({ status })
      const adFree = status === 'owned'
      if (adFree === savedAdFree) return
      try {
        await saveAdFree(adFree)
        savedAdFree = adFree
      } catch {
        showNotice('saveFailed')
      }
    }

    return {
      status: initialAdFree ? 'owned' : 'notOwned',
      price: { state: 'loading' },
      activeRequest: null,

      async loadPrice() {
        if (get().price.state === 'unavailable') set({ price: { state: 'loading' } })
        try {
          set({ price: { state: 'loaded', text: await billing.getProductPrice() } })
        } catch {
          set({ price: { state: 'unavailable' } })
        }
      },

      async refreshStatus() {
        latestReadId += 1
        const readId = latestReadId
        const previousStatus = get().status
        const status = await readStatus(billing, previousStatus)
        if (status === null || readId !== latestReadId) return
        if (previousStatus === 'pending' && status !== 'pending') showNotice(`purchase.${status}`)
        await applyStatus(status)
      },

      async sendRequest(request) {
        if (get().activeRequest !== null) return
        set({ activeRequest: request })
        try {
          const result =
            request === 'purchase'
              ? await billing.purchaseProduct()
              : await restorePurchases(billing)
          showNotice(`${request}.${result}`)
          if (result !== 'cancelled') await applyStatus(result)
        } catch {
          showNotice(`${request}.failed`)
        } finally {
          set({ activeRequest: null })
        }
      },
    }
  })
}
