import { navigateTo, seedTable } from '../appPage'
import { startTouchDrag } from '../touchInput'
import type { ScreenState } from './ScreenState'
import { executeSql, searchRows, tapButtons, tapByRole } from './steps'

export const grid: ScreenState[] = [
  {
    name: 'rows',
    expectedText: '5 of 9 checked',
    runSteps: (page) => tapButtons(page, /^Daycare bag/),
  },
  {
    name: 'editing',
    expectedText: /^Done$/,
    isKeyboardOpen: true,
    runSteps: (page) => tapButtons(page, /^Groceries/, 'Item: Eggs'),
  },
  {
    name: 'paste',
    expectedText: 'Add 3 rows?',
    async runSteps(page) {
      await page.evaluate(() => navigator.clipboard.writeText('Dairy\tMilk\n[x] Butter\n- Bread'))
      await tapButtons(page, /^Groceries/, 'Item: Eggs', 'Paste')
    },
  },
  {
    name: 'filtered-and-sorted',
    expectedText: 'Washer fluid',
    async runSteps(page) {
      await tapButtons(page, /^Van inspection/, 'Sort by Check')
      await tapByRole(page, 'radio', /^Engine/)
    },
  },
  {
    name: 'swipe',
    expectedText: /^Delete$/,
    async runSteps(page) {
      await tapButtons(page, /^Groceries/)
      await startTouchDrag(page.getByRole('button', { name: 'Item: Sourdough' }), { x: -120, y: 0 })
    },
  },
  {
    name: 'undo',
    expectedText: 'Deleted “Eggs”',
    runSteps: (page) => tapButtons(page, /^Groceries/, 'Item: Eggs', 'Delete row', 'Done'),
  },
  {
    name: 'empty',
    expectedText: 'Paste a list',
    async runSteps(page) {
      const tableId = await seedTable(page, 'Beach day')
      await navigateTo(page, `/table/${tableId}`)
    },
  },
  { name: 'all-done', expectedText: 'All done', runSteps: (page) => tapButtons(page, /^Gym bag/) },
  {
    name: 'all-hidden',
    expectedText: 'Nothing left',
    async runSteps(page) {
      await tapButtons(page, /^Gym bag/, 'Table menu')
      await tapByRole(page, 'switch', 'Hide checked rows')
      await tapButtons(page, 'Close')
    },
  },
  {
    name: 'search-hit',
    expectedText: '4 of 11 checked',
    async runSteps(page) {
      await searchRows(page, 'adapter')
      await tapButtons(page, /in Lisbon trip$/)
    },
  },
  {
    name: 'row-limit',
    expectedText: 'Row limit reached',
    async runSteps(page) {
      await page.evaluate(() => navigator.clipboard.writeText('Bolts\nNuts'))
      await navigateTo(page, `/table/${await page.evaluate(() => retickDev.loadLargeTable())}`)
      await tapButtons(page, 'Item: Part 2', 'Paste')
    },
  },
  {
    name: 'removed',
    expectedText: 'Table removed',
    runSteps: (page) => navigateTo(page, '/table/deleted-on-another-device'),
  },
  {
    name: 'save-failed',
    expectedText: 'isn’t saved',
    async runSteps(page) {
      await tapButtons(page, /^Groceries/, 'Item: Eggs')
      await executeSql(page, 'PRAGMA query_only = ON')
      await page.getByRole('textbox').fill('Duck eggs')
      await tapButtons(page, 'Done')
    },
  },
]
