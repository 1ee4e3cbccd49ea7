import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'
import { storeBilling } from './storeBilling'

jest.mock('expo', () => {
  const nativeModule = {
    getProductPrice: jest.fn(async () => '$2.99'),
    getPurchaseStatus: jest.fn(async () => 'notOwned'),
    purchaseProduct: jest.fn(async () => 'pending'),
    restorePurchases: jest.fn(async () => 'notOwned'),
  }
  return { requireNativeModule: () => nativeModule }
})

test.each(['getProductPrice', 'getPurchaseStatus', 'purchaseProduct', 'restorePurchases'] as const)(
  '%s passes the product id to the native module',
  async (methodName) => {
    await storeBilling[methodName]()

    expect(requireNativeModule('StoreBilling')[methodName]).toHaveBeenCalledWith(
      'app.retick.remove_ads',
    )
  },
)

test('a pending purchase that the store does not list stays pending only on iOS', async () => {
  await storeBilling.purchaseProduct()

  expect(await storeBilling.getPurchaseStatus()).toBe(
    Platform.OS === 'ios' ? 'pending' : 'notOwned',
  )
})
