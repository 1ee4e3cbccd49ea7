import type { Billing } from './Billing'

const ASK_TO_BUY_TIMEOUT_MS = 24 * 60 * 60 * 1000

/**
 * Adds the pending status that StoreKit lacks: it reports 'pending' only as a purchase's result,
 * and sends nothing on a decline. The status lasts until an approval, a restore, a relaunch or the
 * expiry of the Ask to Buy request.
 */
export function trackPendingPurchase(billing: Billing, getTimestamp: () => number): Billing {
  let pendingUntil = 0

  return {
    getProductPrice: () => billing.getProductPrice(),
    subscribe: (listener) => billing.subscribe(listener),

    async getPurchaseStatus() {
      const status = await billing.getPurchaseStatus()
      if (status === 'owned') pendingUntil = 0
      return getTimestamp() < pendingUntil ? 'pending' : status
    },

    async purchaseProduct() {
      const result = await billing.purchaseProduct()
      if (result === 'pending') pendingUntil = getTimestamp() + ASK_TO_BUY_TIMEOUT_MS
      return result
    },

    async restorePurchases() {
      const result = await billing.restorePurchases()
      if (result !== 'cancelled') pendingUntil = 0
      return result
    },
  }
}
