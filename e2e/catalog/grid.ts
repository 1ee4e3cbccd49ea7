import type { Page } from '@playwright/test'
import { startTouchDrag } from '../touchInput'
import type { ScreenState } from './ScreenState'
import { executeSql, LONG_NAME, navigateTo, tapButtons, tapByRole } from './steps'

/** Opens a table with each text at its maximum length, several scripts and 40 categories. */
function openLongTextTable(page: Page) {
  return page.evaluate(async (name) => {
    const cells = [
      ['🧸 おもちゃ', '着替えとタオルを二枚ずつ 👕'],
      ['ملابس', 'معطف واق من المطر وحذاء احتياطي'],
      [name, 'Fold the tent and count the pegs. '.repeat(15).slice(0, 500)],
      ...Array.from({ length: 37 }, (_, index) => [`Box ${index + 1}`, 'Spare parts']),
    ]
    const tableId = await retickDev.createTable({
      name,
      categoryLabel: 'Where it is stored 1',
      itemLabel: 'What we need to pack',
      rows: cells.map(([category = '', item = '']) => ({ checked: false, category, item })),
    })
    retickDev.navigate(`/table/${tableId}`)
  }, LONG_NAME)
}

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
      const tableId = await page.evaluate(() => retickDev.createTable({ name: 'Beach day' }))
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
      await tapButtons(page, 'Search all tables')
      await page.getByRole('searchbox').fill('adapter')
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
  { name: 'long-text', expectedText: '0 of 40 checked', runSteps: openLongTextTable },
]
