import { seedTable } from './appPage'
import { expect, test } from './fixtures'

test('a table survives the sync with an emptied drive after a restart', async ({ page }) => {
  await seedTable(page, 'Gym bag')
  await page.getByRole('tab', { name: 'Settings' }).tap()
  await page.getByRole('switch', { name: 'Sync with iCloud Drive' }).click()
  await expect(page.getByText(/^Up to date/)).toBeVisible()

  // The fake drive is in memory, so a restart empties it.
  await page.goto('/')

  await expect(page.getByRole('button', { name: 'Synced, Sync now' })).toBeVisible()
  await expect(page.getByRole('button', { name: /^Gym bag/ })).toBeVisible()
})
