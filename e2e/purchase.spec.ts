import { reloadApp, seedTable, tapButton } from './appPage'
import { expect, test } from './fixtures'

test('the banner stays hidden after a purchase and a restart', async ({ page }) => {
  const banner = page.getByRole('link', { name: /^Ad:/ })
  await seedTable(page, 'Gym bag')
  await banner.tap()
  await tapButton(page, 'Remove ads for $2.99')
  await page.getByRole('tab', { name: 'Tables' }).tap()

  await reloadApp(page)

  await expect(page.getByRole('button', { name: /^Gym bag/ })).toBeVisible()
  await expect(banner).toBeHidden()
})
