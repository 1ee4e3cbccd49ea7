import type { Page } from '@playwright/test'
import { expect } from './fixtures'

export async function openNewTable(page: Page, items: string[]) {
  const rows = items.map((item) => ({ checked: false, category: '', item }))
  await page.evaluate(
    async (table) => retickDev.navigate(`/table/${await retickDev.createTable(table)}`),
    { name: 'Groceries', rows },
  )
  await expect(page.getByRole('button', { name: 'Table menu' })).toBeVisible()
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap()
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

/** Reloads the page once the queued writes have committed. */
export async function reloadApp(page: Page) {
  await page.evaluate(() => retickDev.services.database.queryAll('SELECT 1'))
  await page.reload()
}
