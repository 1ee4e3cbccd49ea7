import { expect, test } from './fixtures'

test('the banner stays hidden after a purchase and a restart', async ({ page }) => {
  const banner = page.getByRole('link', { name: /^Ad:/ })
  await page.evaluate(() => retickDev.createTable({ name: 'Gym bag' }))
  await banner.tap()
  await page.getByRole('button', { name: 'Remove ads for $2.99' }).tap()
  await page.getByRole('tab', { name: 'Tables' }).tap()

  await page.reload()

  await expect(page.getByRole('button', { name: /^Gym bag/ })).toBeVisible()
  await expect(banner).toBeHidden()
})
