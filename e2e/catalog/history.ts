import { navigateTo } from '../appPage'
import { waitForText, type ScreenState } from './ScreenState'
import { longPressByRole, tapButtons } from './steps'

export const history: ScreenState[] = [
  {
    name: 'empty',
    expectedText: 'Nothing to undo',
    runSteps: (page) => navigateTo(page, '/history'),
  },
  {
    name: 'entries',
    expectedText: /^Restored$/,
    async runSteps(page) {
      await longPressByRole(page, 'button', /^Groceries/)
      await tapButtons(page, 'Delete table')
      await waitForText(page, 'Deleted “Groceries”')
      await page.evaluate(() => retickDev.advanceClock(24 * 60))
      await navigateTo(page, '/history')
      await tapButtons(page, 'Restore: Reset 6 checks, Gym bag')
    },
  },
]
