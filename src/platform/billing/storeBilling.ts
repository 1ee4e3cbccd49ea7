import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import type { Billing, BillingResult, PurchaseStatus } from './Billing'
import { trackPendingPurchase } from './trackPendingPurchase'

/** The id of the non-consumable product, in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'app.retick.remove_ads'

/** Implemented in Swift and Kotlin by modules/store-billing. */
interface StoreBillingModule {
  getProductPrice(productId: string): Promise<string>
  getPurchaseStatus(productId: string): Promise<PurchaseStatus>
  purchaseProduct(productId: string): Promise<BillingResult>
  restorePurchases(productId: string): Promise<BillingResult>
  addListener(eventName: 'onPurchasesUpdated', listener: () => void): { remove(): void }
}

const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling')

const nativeBilling: Billing = {
  getProductPrice: () => nativeModule.getProductPrice(PRODUCT_ID),
  getPurchaseStatus: () => nativeModule.getPurchaseStatus(PRODUCT_ID),
  purchaseProduct: () => nativeModule.purchaseProduct(PRODUCT_ID),
  restorePurchases: () => nativeModule.restorePurchases(PRODUCT_ID),
  subscribe(listener) {
    const subscription = nativeModule.addListener('onPurchasesUpdated', listener)
    return () => subscription.remove()
  },
}

export const storeBilling: Billing =
  Platform.OS === 'ios' ? trackPendingPurchase(nativeBilling, Date.now) : nativeBilling
