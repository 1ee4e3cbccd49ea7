import type { Page } from '@playwright/test'
import type { FakeBilling } from '../../dev/fakes/FakeBilling'
import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { tapButtons } from './steps'

async function openSettings(page: Page, connection: FakeBilling['connection'] = 'online') {
  await page.evaluate((value) => retickDev.services.billing.setConnection(value), connection)
  await navigateTo(page, '/settings')
}

async function purchaseProduct(page: Page, outcome: FakeBilling['purchaseOutcome']) {
  await page.evaluate((value) => retickDev.services.billing.setPurchaseOutcome(value), outcome)
  await openSettings(page)
  await tapButtons(page, /^Remove ads/)
}

export const settings: ScreenState[] = [
  { name: 'defaults', expectedText: 'One-time purchase', runSteps: (page) => openSettings(page) },
  {
    name: 'purchase-loading',
    expectedText: 'Waiting for the store',
    runSteps: (page) => openSettings(page, 'suspended'),
  },
  {
    name: 'purchase-unavailable',
    expectedText: 'Can’t reach the store',
    runSteps: (page) => openSettings(page, 'offline'),
  },
  {
    name: 'purchase-pending',
    expectedText: 'Waiting for approval',
    runSteps: (page) => purchaseProduct(page, 'pending'),
  },
  {
    name: 'purchase-owned',
    expectedText: 'Ads removed',
    runSteps: (page) => purchaseProduct(page, 'owned'),
  },
  {
    name: 'purchase-failed',
    expectedText: 'The purchase didn’t go through',
    runSteps: (page) => purchaseProduct(page, 'failed'),
  },
  {
    name: 'nothing-to-restore',
    expectedText: 'Nothing to restore',
    async runSteps(page) {
      await openSettings(page)
      await tapButtons(page, 'Restore purchases')
    },
  },
  {
    name: 'default-table',
    expectedText: 'unless you choose another',
    runSteps: (page) => navigateTo(page, '/default-table'),
  },
  {
    name: 'default-table-empty',
    expectedText: 'Create a table to receive',
    isFreshInstall: true,
    runSteps: (page) => navigateTo(page, '/default-table'),
  },
  {
    name: 'help',
    expectedText: 'Check from the Home Screen',
    runSteps: (page) => navigateTo(page, '/help'),
  },
]
