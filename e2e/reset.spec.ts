import type { Page } from '@playwright/test'
import { reloadApp, tapButton, waitForWrites } from './appPage'
import { expect, test } from './fixtures'
import { expectRows, openNewTable } from './gridPage'
import { startTouchDrag } from './touchInput'

test.beforeEach(async ({ page }) => {
  await openNewTable(page, ['Horn', 'Oil'])
  await tapButton(page, 'Table menu')
  await tapButton(page, /^Auto reset/)
  await page.getByRole('radio', { name: 'Weekly' }).tap()
})

async function runWeek(page: Page, checkedItems: string[]) {
  for (const name of checkedItems) await page.getByRole('checkbox', { name }).tap()
  // A queued check reads the clock when it runs.
  await waitForWrites(page)
  await page.evaluate(() => retickDev.advanceClock(7 * 24 * 60))
  await expectRows(page, ['Horn', 'Oil'])
}

test('four weekly runs, one of them missed, are in Past runs after a restart', async ({ page }) => {
  await tapButton(page, 'Save')

  await runWeek(page, ['Horn'])
  await runWeek(page, [])
  await runWeek(page, ['Horn', 'Oil'])
  await runWeek(page, ['Horn', 'Oil'])
  await reloadApp(page)
  await tapButton(page, 'Table menu')
  await tapButton(page, /^Past runs/)

  await expect(page.getByRole('img', { name: 'last 4 runs: 2 complete, 1 missed' })).toBeVisible()
})

test('dragging the wheels sets the reset time', async ({ page }) => {
  for (const [name, y] of [
    ['Hour', -72],
    ['Minute', 72],
    ['AM or PM', -36],
  ] as const) {
    const endTouch = await startTouchDrag(page.getByRole('spinbutton', { name }), { x: 0, y })
    await endTouch()
  }

  await expect(page.getByText(/at 7:58 PM$/)).toBeVisible()
})
