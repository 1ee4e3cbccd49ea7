import type { Page } from '@playwright/test'
import { waitForText, type ScreenState } from './ScreenState'
import { longPressByRole, tapButtons, tapByRole } from './steps'

function openMenuItem(page: Page, name: string | RegExp) {
  return tapButtons(page, /^Daycare bag/, 'Table menu', name)
}

export const tableMenu: ScreenState[] = [
  {
    name: 'sheet',
    expectedText: 'Clear all checks',
    runSteps: (page) => tapButtons(page, /^Daycare bag/, 'Table menu'),
  },
  {
    name: 'label-length',
    expectedText: 'Use 1 to 20 characters',
    isKeyboardOpen: true,
    async runSteps(page) {
      await openMenuItem(page, /^Rename columns/)
      await page.getByRole('textbox', { name: 'Category' }).fill('Where each item is stored')
      await tapButtons(page, 'Save')
    },
  },
  {
    name: 'category-actions',
    expectedText: 'Uncheck all',
    async runSteps(page) {
      await tapButtons(page, /^Daycare bag/)
      await longPressByRole(page, 'radio', /^Clothes/)
    },
  },
  { name: 'export', expectedText: 'Share file', runSteps: (page) => openMenuItem(page, 'Export') },
  ...['Off', 'Daily', 'Weekly', 'Monthly'].map((mode) => ({
    name: `auto-reset-${mode.toLowerCase()}`,
    expectedText: 'Next reset',
    async runSteps(page: Page) {
      await openMenuItem(page, /^Auto reset/)
      await tapByRole(page, 'radio', mode)
    },
  })),
  {
    name: 'past-runs-empty',
    expectedText: 'No past runs yet',
    runSteps: (page) => openMenuItem(page, /^Past runs/),
  },
  {
    name: 'past-runs',
    expectedText: 'complete in a row',
    async runSteps(page) {
      await page.evaluate(() => retickDev.advanceClock(6 * 24 * 60))
      await waitForText(page, 'tables were reset')
      await tapButtons(page, /^Gym bag/, 'Table menu', /^Past runs/)
    },
  },
]
