import type { Page } from '@playwright/test'
import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { searchRows, shareText, tapButtons } from './steps'

const LONG_NAME = 'Everything for the long weekend at the lake with our cousins'
const LONG_ITEM = 'Fold the tent and count the pegs. '.repeat(15).slice(0, 500)

const CELLS = [
  ['🧸 おもちゃ', '着替えとタオルを二枚ずつ 👕'],
  ['ملابس', 'معطف واق من المطر وحذاء احتياطي'],
  [LONG_NAME, LONG_ITEM],
  ...Array.from({ length: 37 }, (_, index) => [`Box ${index + 1}`, 'Spare parts']),
]

/** Each text at its maximum length, with several scripts and 40 categories. */
const LONG_TEXT_TABLE = {
  name: LONG_NAME,
  categoryLabel: 'Where it is stored 1',
  itemLabel: 'What we need to pack',
  rows: CELLS.map(([category = '', item = '']) => ({ checked: false, category, item })),
}

function createTable(page: Page, name = LONG_NAME) {
  return page.evaluate((table) => retickDev.createTable(table), { ...LONG_TEXT_TABLE, name })
}

async function openTable(page: Page, ...buttonNames: (string | RegExp)[]) {
  await navigateTo(page, `/table/${await createTable(page)}`)
  await tapButtons(page, ...buttonNames)
}

export const longText: ScreenState[] = [
  {
    name: 'tables',
    expectedText: '667/2,000',
    isFreshInstall: true,
    async runSteps(page) {
      for (const name of [LONG_NAME, 'W'.repeat(60), '🎒 保育園の持ち物', 'حقيبة الطوارئ']) {
        await createTable(page, name)
      }
      await page.evaluate(() => retickDev.loadLargeTable())
    },
  },
  { name: 'grid', expectedText: '0 of 40 checked', runSteps: openTable },
  { name: 'menu', expectedText: 'Past runs', runSteps: (page) => openTable(page, 'Table menu') },
  {
    name: 'history',
    expectedText: 'History keeps',
    async runSteps(page) {
      await openTable(page, /: Fold the tent/, 'Delete row', 'Done')
      await navigateTo(page, '/history')
    },
  },
  {
    name: 'template',
    expectedText: 'Use this template',
    runSteps: (page) => openTable(page, 'Table menu', 'Save as template', 'View'),
  },
  {
    name: 'search',
    expectedText: '1 match in 1 table',
    async runSteps(page) {
      await createTable(page)
      await searchRows(page, 'cousins')
    },
  },
  {
    name: 'share',
    expectedText: 'will be shortened',
    isFreshInstall: true,
    async runSteps(page) {
      await createTable(page)
      await shareText(page, `${LONG_NAME}\t${LONG_ITEM} And more.\n着替え 👕\nمعطف`)
    },
  },
]
