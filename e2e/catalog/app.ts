import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { executeSql } from './steps'

export const app: ScreenState[] = [
  {
    name: 'database-failed',
    expectedText: 'Couldn’t open your tables',
    async runSteps(page) {
      await executeSql(page, 'DROP TABLE settings')
      await page.reload()
    },
  },
  {
    name: 'database-newer',
    expectedText: 'Update Retick',
    async runSteps(page) {
      await executeSql(page, 'PRAGMA user_version = 9999')
      await page.reload()
    },
  },
  {
    name: 'crash',
    expectedText: 'Something went wrong',
    async runSteps(page) {
      // React logs each error that a boundary catches, which would fail the test.
      page.removeAllListeners('console')
      await executeSql(page, 'DROP TABLE historyEntries')
      await navigateTo(page, '/history')
    },
  },
  {
    name: 'unknown-route',
    expectedText: 'Nothing here',
    runSteps: (page) => navigateTo(page, '/unknown'),
  },
]
