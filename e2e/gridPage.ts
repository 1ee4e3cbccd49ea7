import type { Page } from '@playwright/test'
import { navigateTo, seedTable } from './appPage'
import { expect } from './fixtures'

export async function openNewTable(page: Page, items: string[]) {
  await navigateTo(page, `/table/${await seedTable(page, 'Groceries', items)}`)
  await expect(page.getByRole('button', { name: 'Table menu' })).toBeVisible()
}

/** Returns the label of each mounted row from top to bottom, with `*` if it is checked. */
export function getVisibleRows(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => `${element.ariaLabel}${element.ariaChecked === 'true' ? '*' : ''}`),
    )
}

export function expectRows(page: Page, expectedRows: string[]) {
  return expect.poll(() => getVisibleRows(page)).toEqual(expectedRows)
}

export async function pasteText(page: Page, text: string) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text)
  await page.keyboard.press('ControlOrMeta+V')
}
