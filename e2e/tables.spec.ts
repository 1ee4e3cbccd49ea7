import type { Page } from '@playwright/test'
import { seedTable, tapButton } from './appPage'
import { expect, test } from './fixtures'
import { startTouchDrag } from './touchInput'

async function openActionsSheet(page: Page) {
  await seedTable(page, 'Gym bag')
  await page.getByRole('button', { name: /^Gym bag/ }).click({ delay: 1000 })
  // A trial click waits until the sheet has stopped moving and accepts touches.
  await page.getByRole('dialog').click({ trial: true })
}

for (const text of ['Gym bag', 'Duplicate']) {
  test(`dragging a sheet down from "${text}" closes it`, async ({ page }) => {
    await openActionsSheet(page)

    const endDrag = await startTouchDrag(page.getByRole('dialog').getByText(text), { x: 0, y: 130 })
    await endDrag()

    await expect(page.getByRole('dialog')).toBeHidden()
    await expect(page.getByRole('button', { name: /^Gym bag/ })).toHaveCount(1)
  })
}

test('the snackbar leaves the New table button uncovered', async ({ page }) => {
  await openActionsSheet(page)

  await tapButton(page, 'Duplicate')

  const snackbarBottom = await page
    .getByRole('status')
    .evaluate((element) => element.getBoundingClientRect().bottom)
  const buttonBounds = await page.getByRole('button', { name: 'New table' }).boundingBox()
  expect(buttonBounds?.y).toBeGreaterThan(snackbarBottom)
})

test('a list of 200 tables mounts at most 60', async ({ page }) => {
  await page.evaluate(() =>
    Promise.all(
      Array.from({ length: 200 }, (_, index) => retickDev.createTable({ name: `List ${index}` })),
    ),
  )

  const cards = page.getByRole('button', { name: /^List \d+/ })
  await expect(cards.nth(7)).toBeAttached()
  expect(await cards.count()).toBeLessThanOrEqual(60)
})
