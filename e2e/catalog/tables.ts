import type { ScreenState } from './ScreenState'
import { longPressByRole, tapButtons } from './steps'

export const tables: ScreenState[] = [
  { name: 'list', expectedText: 'Retick without ads' },
  { name: 'empty', expectedText: 'No tables yet', isFreshInstall: true },
  {
    name: 'no-banner',
    expectedText: 'Lisbon trip',
    runSteps: (page) => page.evaluate(() => retickDev.services.billing.publishStatus('owned')),
  },
  {
    name: 'long-press',
    expectedText: 'Change icon',
    runSteps: (page) => longPressByRole(page, 'button', /^Groceries/),
  },
  {
    name: 'rename',
    expectedText: 'Rename table',
    isKeyboardOpen: true,
    async runSteps(page) {
      await longPressByRole(page, 'button', /^Groceries/)
      await tapButtons(page, 'Rename')
    },
  },
  {
    name: '200-tables',
    expectedText: 'Room 2',
    isFreshInstall: true,
    runSteps: (page) =>
      page.evaluate(() =>
        Promise.all(
          Array.from({ length: 200 }, (_, index) =>
            retickDev.createTable({ name: `Room ${index + 1}` }),
          ),
        ),
      ),
  },
  {
    name: 'new-table',
    expectedText: 'Start from',
    runSteps: (page) => tapButtons(page, 'New table'),
  },
  {
    name: 'name-required',
    expectedText: 'Name required',
    isKeyboardOpen: true,
    runSteps: (page) => tapButtons(page, 'New table', 'Create table'),
  },
  {
    name: 'discard',
    expectedText: 'Discard changes?',
    async runSteps(page) {
      await tapButtons(page, 'New table')
      await page.getByRole('textbox', { name: 'Table name' }).fill('Beach day')
      await tapButtons(page, 'Cancel')
    },
  },
  {
    name: 'icon-picker',
    expectedText: 'Choose an icon',
    runSteps: (page) => tapButtons(page, 'New table', 'More icons'),
  },
  {
    name: 'change-icon',
    expectedText: 'Icon and color',
    async runSteps(page) {
      await longPressByRole(page, 'button', /^Groceries/)
      await tapButtons(page, 'Change icon')
    },
  },
]
