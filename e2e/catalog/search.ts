import type { Page } from '@playwright/test'
import type { ScreenState } from './ScreenState'
import { tapButtons } from './steps'

async function searchRows(page: Page, query: string) {
  await tapButtons(page, 'Search all tables')
  await page.getByRole('searchbox').fill(query)
}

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
