import { tapButton } from './appPage'
import { expect, test } from './fixtures'
import { openNewTable } from './gridPage'

test.beforeEach(async ({ page }) => {
  await openNewTable(page, ['Bread'])
  await tapButton(page, 'Add row')
  await expect(page.getByRole('textbox')).toBeFocused()
})

test('typing continues in the next row after a tap on a suggestion', async ({ page }) => {
  await page.keyboard.type('Gr')

  await tapButton(page, 'Use “Greek yogurt”')
  await page.keyboard.type('Eggs')

  await expect(page.getByRole('textbox')).toHaveValue('Eggs')
})

test('the grid keeps its height when suggestions appear', async ({ page }) => {
  const grid = page.getByTestId('grid-list')
  await expect(page.getByText('Suggestions appear as you type')).toBeVisible()
  // A trial action waits until the title has finished collapsing.
  await grid.hover({ trial: true })
  const expectedBox = await grid.boundingBox()

  await page.keyboard.type('Gr')
  await expect(page.getByRole('button', { name: 'Use “Grapes”' })).toBeVisible()

  expect(await grid.boundingBox()).toEqual(expectedBox)
})
