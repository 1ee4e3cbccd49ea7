import type { ScreenState } from './ScreenState'
import { searchRows } from './steps'

export const search: ScreenState[] = [
  {
    name: 'before-typing',
    expectedText: 'Find any row',
    isKeyboardOpen: true,
    runSteps: (page) => searchRows(page, ''),
  },
  {
    name: 'matches',
    expectedText: '3 matches in 2 tables',
    runSteps: (page) => searchRows(page, 'charger'),
  },
  {
    name: 'no-matches',
    expectedText: 'No matches',
    isKeyboardOpen: true,
    runSteps: (page) => searchRows(page, 'kayak'),
  },
]
