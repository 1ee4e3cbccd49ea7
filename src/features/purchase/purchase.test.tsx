import { act, screen } from '@testing-library/react-native'
import {
  createTestServices,
  flushPendingWork,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  setAppState,
  type TestServices,
} from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'

const BANNER_LABEL = /^Ad:/
const PURCHASE_LABEL = 'Remove ads for $2.99'

let services: TestServices

beforeEach(async () => {
  services = createTestServices()
  await seedTable(services, 'Gym bag')
})

/** Waits for the list first, so that null means that Tables shows no banner. */
async function findBanner() {
  await screen.findByRole('button', { name: /^Gym bag/ })
  return screen.queryByRole('link', { name: BANNER_LABEL })
}

async function purchaseFromBanner() {
  await renderApp(services)
  await pressByRole('link', BANNER_LABEL)
  await pressButton(PURCHASE_LABEL)
}

test('the free version shows the banner on Tables', async () => {
  await renderApp(services)

  expect(await findBanner()).toBeOnTheScreen()
})

test('the grid shows no banner', async () => {
  await renderApp(services)

  await pressButton(/^Gym bag/)
  await screen.findByRole('button', { name: 'Table menu' })

  expect(screen.queryByRole('link', { name: BANNER_LABEL })).toBeNull()
})

test('acceptance 11: the banner disappears after the purchase', async () => {
  await purchaseFromBanner()

  await pressByRole('tab', 'Tables')

  expect(await findBanner()).toBeNull()
})

test('acceptance 11: the banner stays hidden after a relaunch', async () => {
  await purchaseFromBanner()

  await relaunchApp(services)

  expect(await findBanner()).toBeNull()
})

test('no ad is requested for an owner who launches offline with an empty store cache', async () => {
  await purchaseFromBanner()
  services.billing.setConnection('offline')
  services.billing.status = 'notOwned'
  const renderBanner = jest.spyOn(services.adProvider, 'renderBanner')

  await relaunchApp(services)
  await findBanner()

  expect(renderBanner).not.toHaveBeenCalled()
})

test.each(['failed', 'empty'] as const)(
  'the banner collapses on ad outcome %s',
  async (outcome) => {
    services.adProvider.setOutcome(outcome)

    await renderApp(services)

    expect(await findBanner()).toBeNull()
  },
)

test('a purchase made on another device hides the banner on foreground', async () => {
  await renderApp(services)
  services.billing.status = 'owned'

  await setAppState('active')

  expect(await findBanner()).toBeNull()
})

test.each([
  ['cancelled', 'Purchase canceled.'],
  ['failed', 'The purchase didn’t go through. Check your connection and payment method.'],
  ['pending', 'Waiting for approval'],
] as const)('a %s purchase shows "%s"', async (outcome, expectedText) => {
  services.billing.setPurchaseOutcome(outcome)

  await purchaseFromBanner()

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('the banner stays while a purchase is pending', async () => {
  services.billing.setPurchaseOutcome('pending')
  await purchaseFromBanner()

  await pressByRole('tab', 'Tables')

  expect(await findBanner()).toBeOnTheScreen()
})

test.each([
  ['owned', 'Ads removed'],
  ['notOwned', 'The payment wasn’t approved.'],
] as const)('a pending purchase that becomes %s shows "%s"', async (status, expectedText) => {
  services.billing.setPurchaseOutcome('pending')
  await purchaseFromBanner()

  await act(() => services.billing.publishStatus(status))
  await flushPendingWork()

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
  ['owned', 'Ads removed'],
  ['notOwned', 'Nothing to restore for this store account.'],
] as const)(
  'Restore on a fresh install with status %s shows "%s"',
  async (status, expectedText) => {
    await renderApp(services, '/settings')
    services.billing.status = status

    await pressButton('Restore purchases')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  },
)

test('Retry loads the price once the store is reachable', async () => {
  services.billing.setConnection('offline')
  await renderApp(services, '/settings')
  services.billing.setConnection('online')

  await pressButton('Retry')

  expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen()
})
