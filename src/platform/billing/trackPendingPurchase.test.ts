import { FakeBilling } from '../../../dev/fakes/FakeBilling'
import { trackPendingPurchase } from './trackPendingPurchase'

const HOUR_MS = 3_600_000

/** As in StoreKit, the purchase returns 'pending' while the status stays 'notOwned'. */
async function startPendingPurchase() {
  const storeKit = new FakeBilling()
  jest.spyOn(storeKit, 'purchaseProduct').mockResolvedValue('pending')
  const getTimestamp = jest.fn().mockReturnValue(0)
  const billing = trackPendingPurchase(storeKit, getTimestamp)
  await billing.purchaseProduct()
  return { storeKit, billing, getTimestamp }
}

test.each([
  [23, 'pending'],
  [24, 'notOwned'],
])('after %i hours an unanswered request is %s', async (hourCount, expectedStatus) => {
  const { billing, getTimestamp } = await startPendingPurchase()

  getTimestamp.mockReturnValue(hourCount * HOUR_MS)

  expect(await billing.getPurchaseStatus()).toBe(expectedStatus)
})

test('an approved request is owned', async () => {
  const { storeKit, billing } = await startPendingPurchase()

  storeKit.publishStatus('owned')

  expect(await billing.getPurchaseStatus()).toBe('owned')
})

test('a restore ends the pending status', async () => {
  const { billing } = await startPendingPurchase()

  await billing.restorePurchases()

  expect(await billing.getPurchaseStatus()).toBe('notOwned')
})

test('a cancelled restore keeps the pending status', async () => {
  const { storeKit, billing } = await startPendingPurchase()
  jest.spyOn(storeKit, 'restorePurchases').mockResolvedValue('cancelled')

  await billing.restorePurchases()

  expect(await billing.getPurchaseStatus()).toBe('pending')
})
