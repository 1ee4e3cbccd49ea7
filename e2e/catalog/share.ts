import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { shareText, tapButtons } from './steps'

const SHARED_TEXT =
  'Dairy\tMilk\n[x] Dairy\tParmesan\nPantry\tArborio rice\nProduce\t2 shallots\nStock\nWhite wine\nThyme'

export const share: ScreenState[] = [
  { name: 'rows', expectedText: 'Add 7 rows to', runSteps: (page) => shareText(page, SHARED_TEXT) },
  {
    name: 'editing',
    expectedText: /^Done$/,
    isKeyboardOpen: true,
    async runSteps(page) {
      await shareText(page, SHARED_TEXT)
      await tapButtons(page, 'Edit text')
    },
  },
  {
    name: 'no-tables',
    expectedText: 'Add to a new table',
    isFreshInstall: true,
    runSteps: (page) => shareText(page, SHARED_TEXT),
  },
  { name: 'no-text', expectedText: 'Nothing to add', runSteps: (page) => shareText(page, ' \n ') },
  {
    name: 'voice-row',
    expectedText: 'Add 1 row to Groceries',
    runSteps: (page) => navigateTo(page, '/add-row?table=groceries&text=Milk'),
  },
  {
    name: 'voice-ambiguous-table',
    expectedText: 'Which table?',
    runSteps: (page) => navigateTo(page, '/add-row?table=bag&text=Socks'),
  },
  {
    name: 'voice-table-not-found',
    expectedText: 'Table not found',
    runSteps: (page) => navigateTo(page, '/add-row?table=Garage&text=Rope'),
  },
]
