import type { Page } from '@playwright/test'
import { createNumberedItems } from '../test/createNumberedItems'
import { seedTable, tapButton } from './appPage'
import { expect, test } from './fixtures'

/** Creates a table named Stockroom and searches it. */
async function searchItems(page: Page, items: string[], query: string) {
  await seedTable(page, 'Stockroom', items)
  await tapButton(page, 'Search all tables')
  await page.getByRole('searchbox').fill(query)
}

async function scrollToResult(page: Page, item: string) {
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    await expect(page.getByRole('button', { name: `${item}, in Stockroom` })).toBeInViewport({
      timeout: 500,
    })
  }).toPass()
}

test('a result opens its table at row 1,900 among rows of different heights', async ({ page }) => {
  const items = createNumberedItems(2000).map((item, index) =>
    index % 7 === 0 ? `${item}, with a note that is long enough to wrap onto several lines` : item,
  )
  await searchItems(page, items, '1900')

  await tapButton(page, 'Item 1900, in Stockroom')

  await expect(page.getByRole('button', { name: 'Item: Item 1900' })).toBeInViewport({ ratio: 1 })
})

test('scrolling reaches the last of 2,000 matches with at most 60 mounted', async ({ page }) => {
  await searchItems(page, createNumberedItems(2000), 'item')

  await scrollToResult(page, 'Item 2000')

  expect(await page.getByRole('checkbox').count()).toBeLessThanOrEqual(60)
})

test('a new query shows its results from the first', async ({ page }) => {
  await searchItems(page, createNumberedItems(200), 'item')
  await scrollToResult(page, 'Item 200')

  await page.getByRole('searchbox').fill('item 1')

  await expect(page.getByRole('button', { name: 'Item 1, in Stockroom' })).toBeInViewport()
})
