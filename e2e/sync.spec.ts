import { expect, test } from './fixtures'

test('sync stays on after a restart, and an emptied drive loses no table', async ({ page }) => {
  await page.evaluate(() => retickDev.createTable({ name: 'Gym bag' }))
  await page.getByRole('tab', { name: 'Settings' }).tap()
  await page.getByRole('switch', { name: 'Sync with iCloud Drive' }).click()
  await expect(page.getByText(/^Up to date/)).toBeVisible()

  // The fake drive is in memory, so a restart empties it.
  await page.goto('/')

  await expect(page.getByRole('button', { name: 'Synced, Sync now' })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Gym bag/ })).toBeVisible()
})
