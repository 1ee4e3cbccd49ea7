import { FakeBilling } from '../../../dev/fakes/FakeBilling'
import { createPurchaseStore } from './purchaseStore'

function createTestStore({ initialAdFree = false } = {}) {
  const billing = new FakeBilling()
  const saveAdFree = jest.fn().mockResolvedValue(undefined)
  const showNotice = jest.fn()
  const { getState } = createPurchaseStore({ billing, initialAdFree, saveAdFree, showNotice })
  return { billing, saveAdFree, showNotice, getState }
}

async function runPurchase(outcome: FakeBilling['purchaseOutcome']) {
  const store = createTestStore()
  store.billing.purchaseOutcome = outcome
  await store.getState().sendRequest('purchase')
  return store
}

describe.each([
  ['owned', 'owned', 'purchase.owned', [[true]]],
  ['pending', 'pending', 'purchase.pending', []],
  ['cancelled', 'notOwned', 'purchase.cancelled', []],
  ['failed', 'notOwned', 'purchase.failed', []],
] as const)('a purchase that ends %s', (outcome, status, notice, expectedWrites) => {
  test(`gives the status ${status}`, async () => {
    const { getState } = await runPurchase(outcome)

    expect(getState()).toMatchObject({ status, activeRequest: null })
  })

  test(`gives the notice ${notice}`, async () => {
    const { showNotice } = await runPurchase(outcome)

    expect(showNotice.mock.calls).toEqual([[notice]])
  })

  test('saves adFree only if it is owned', async () => {
    const { saveAdFree } = await runPurchase(outcome)

    expect(saveAdFree.mock.calls).toEqual(expectedWrites)
  })
})

describe('a purchase', () => {
  test('opens one store dialog on a double tap', async () => {
    const { billing, getState } = createTestStore()
    const purchaseProduct = jest.spyOn(billing, 'purchaseProduct')

    await Promise.all([getState().sendRequest('purchase'), getState().sendRequest('purchase')])

    expect(purchaseProduct).toHaveBeenCalledTimes(1)
  })

  test('is not undone by a refresh that started before it', async () => {
    const { billing, getState } = createTestStore()
    jest.spyOn(billing, 'getPurchaseStatus').mockImplementation(async () => {
      await getState().sendRequest('purchase')
      return 'notOwned'
    })

    await getState().refreshStatus()

    expect(getState().status).toBe('owned')
  })

  test('stays owned, with a notice, when adFree cannot be saved', async () => {
    const { getState, saveAdFree, showNotice } = createTestStore()
    saveAdFree.mockRejectedValueOnce(new Error('database or disk is full'))

    await getState().sendRequest('purchase')

    expect(getState().status).toBe('owned')
    expect(showNotice).toHaveBeenLastCalledWith('saveFailed')
  })

  test('is saved by the next refresh after a failed save', async () => {
    const { getState, saveAdFree } = createTestStore()
    saveAdFree.mockRejectedValueOnce(new Error('database or disk is full'))
    await getState().sendRequest('purchase')

    await getState().refreshStatus()

    expect(saveAdFree.mock.calls).toEqual([[true], [true]])
  })
})

describe('a restore', () => {
  test.each([
    ['owned', 'restore.owned'],
    ['pending', 'restore.pending'],
    ['notOwned', 'restore.notOwned'],
  ] as const)('reads status %s and gives notice %s', async (status, notice) => {
    const { billing, getState, showNotice } = createTestStore()
    billing.status = status

    await getState().sendRequest('restore')

    expect(getState().status).toBe(status)
    expect(showNotice.mock.calls).toEqual([[notice]])
  })

  test('that fails keeps ownership', async () => {
    const { billing, getState, showNotice } = createTestStore({ initialAdFree: true })
    billing.setConnection('offline')

    await getState().sendRequest('restore')

    expect(getState().status).toBe('owned')
    expect(showNotice.mock.calls).toEqual([['restore.failed']])
  })

  test('keeps ownership when an offline store answers from an empty cache', async () => {
    const { billing, getState } = createTestStore({ initialAdFree: true })
    billing.setConnection('offline')
    jest.spyOn(billing, 'restorePurchases').mockResolvedValue('notOwned')

    await getState().sendRequest('restore')

    expect(getState().status).toBe('owned')
  })
})

describe('a refresh', () => {
  test.each([
    ['owned', [['purchase.owned']]],
    ['notOwned', [['purchase.notOwned']]],
    ['pending', []],
  ] as const)('moves a pending purchase to %s with notices %j', async (status, notices) => {
    const { billing, getState, showNotice } = await runPurchase('pending')
    showNotice.mockClear()
    billing.status = status

    await getState().refreshStatus()

    expect(getState().status).toBe(status)
    expect(showNotice.mock.calls).toEqual(notices)
  })

  test('clears adFree after a refund', async () => {
    const { getState, saveAdFree } = createTestStore({ initialAdFree: true })

    await getState().refreshStatus()

    expect(saveAdFree.mock.calls).toEqual([[false]])
  })

  test('keeps ownership when an offline store has no record of it', async () => {
    const { billing, getState } = createTestStore({ initialAdFree: true })
    billing.setConnection('offline')

    await getState().refreshStatus()

    expect(getState().status).toBe('owned')
  })

  test('keeps ownership when the status query fails', async () => {
    const { billing, getState } = createTestStore({ initialAdFree: true })
    jest.spyOn(billing, 'getPurchaseStatus').mockRejectedValue(new Error('SERVICE_DISCONNECTED'))

    await getState().refreshStatus()

    expect(getState().status).toBe('owned')
  })
})

test.each([
  ['online', { state: 'loaded', text: '$2.99' }],
  ['offline', { state: 'unavailable' }],
] as const)('the price of an %s store is %j', async (connection, expectedPrice) => {
  const { billing, getState } = createTestStore()
  billing.setConnection(connection)

  await getState().loadPrice()

  expect(getState().price).toEqual(expectedPrice)
})
