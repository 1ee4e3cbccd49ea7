import type { Page } from '@playwright/test'
import type { FakeCloudDrive } from '../../test/FakeCloudDrive'
import type { ScreenState } from './ScreenState'
import { tapByRole } from './steps'

type DriveOptions = Partial<Pick<FakeCloudDrive, 'mode' | 'delayMs'>>

const SLOW_DRIVE: DriveOptions = { delayMs: 10_000 }
const OFFLINE_DRIVE: DriveOptions = { mode: 'offline' }

async function enableSync(page: Page, driveOptions: DriveOptions) {
  await page.evaluate(
    (options) => void Object.assign(retickDev.services.driveProvider.drive, options),
    driveOptions,
  )
  await tapByRole(page, 'tab', 'Settings')
  await tapByRole(page, 'switch', /^Sync with/)
}

async function showSyncPill(page: Page, driveOptions: DriveOptions) {
  await enableSync(page, driveOptions)
  await tapByRole(page, 'tab', 'Tables')
}

export const sync: ScreenState[] = [
  { name: 'on', expectedText: 'Up to date', runSteps: (page) => enableSync(page, {}) },
  { name: 'syncing', expectedText: 'Syncing…', runSteps: (page) => enableSync(page, SLOW_DRIVE) },
  {
    name: 'failed',
    expectedText: 'Your changes will sync later',
    runSteps: (page) => enableSync(page, OFFLINE_DRIVE),
  },
  {
    name: 'signed-out',
    expectedText: 'Sign in to your cloud account in system settings',
    runSteps: (page) => enableSync(page, { mode: 'refuse' }),
  },
  { name: 'pill-synced', expectedText: /^Synced$/, runSteps: (page) => showSyncPill(page, {}) },
  {
    name: 'pill-syncing',
    expectedText: 'Syncing…',
    runSteps: (page) => showSyncPill(page, SLOW_DRIVE),
  },
  {
    name: 'pill-failed',
    expectedText: 'Sync failed',
    runSteps: (page) => showSyncPill(page, OFFLINE_DRIVE),
  },
]
