import type { Billing, BillingResult, PurchaseStatus } from '@/platform/billing/Billing'

export const PURCHASE_OUTCOMES = ['owned', 'pending', 'cancelled', 'failed'] as const
export const STORE_CONNECTIONS = ['online', 'offline', 'suspended'] as const

type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number]
type StoreConnection = (typeof STORE_CONNECTIONS)[number]

/** An in-memory store account that gives any outcome on demand. */
export class FakeBilling implements Billing {
  status: PurchaseStatus = 'notOwned'
  purchaseOutcome: PurchaseOutcome = 'owned'
  connection: StoreConnection = 'online'
  private readonly listeners = new Set<() => void>()
  private readonly suspendedRequests: (() => void)[] = []

  async getProductPrice(): Promise<string> {
    await this.waitForConnection()
    return '$2.99'
  }

  async getPurchaseStatus(): Promise<PurchaseStatus> {
    return this.status
  }

  async purchaseProduct(): Promise<BillingResult> {
    await this.waitForConnection()
    if (this.purchaseOutcome === 'failed') throw new Error('purchaseOutcome is "failed"')
    if (this.purchaseOutcome !== 'cancelled') this.status = this.purchaseOutcome
    return this.purchaseOutcome
  }

  async restorePurchases(): Promise<BillingResult> {
    await this.waitForConnection()
    return this.status
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Changes the status from the store's side, as an approval, a decline or a refund does. */
  publishStatus(status: PurchaseStatus): void {
    this.status = status
    this.listeners.forEach((listener) => listener())
  }

  setPurchaseOutcome(outcome: PurchaseOutcome): void {
    this.purchaseOutcome = outcome
  }

  /** Requests made while 'suspended' settle when `connection` next changes. */
  setConnection(connection: StoreConnection): void {
    this.connection = connection
    this.suspendedRequests.splice(0).forEach((resume) => resume())
  }

  private async waitForConnection(): Promise<void> {
    while (this.connection === 'suspended') {
      await new Promise<void>((resolve) => this.suspendedRequests.push(resolve))
    }
    if (this.connection === 'offline') throw new Error('connection is "offline"')
  }
}
