export type PurchaseStatus = 'notOwned' | 'pending' | 'owned'

/** The status after a store dialog, or 'cancelled' when the user dismissed the dialog. */
export type BillingResult = PurchaseStatus | 'cancelled'

/** The store's billing for the one-time unlock. A method rejects when its store request fails. */
export interface Billing {
  /** Returns the price, formatted by the store in the account's currency. Needs a connection. */
  getProductPrice(): Promise<string>
  /** Reads the store's on-device records and shows no dialog. */
  getPurchaseStatus(): Promise<PurchaseStatus>
  purchaseProduct(): Promise<BillingResult>
  /** Reads ownership again. The store may show a sign-in dialog, so call it only on a tap. */
  restorePurchases(): Promise<BillingResult>
  /**
   * Calls `listener` when the status may have changed outside a dialog, such as on an approval or
   * a refund. Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void
}
