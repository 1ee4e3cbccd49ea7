import type { Page } from '@playwright/test'

/** Stores a table with one unchecked row for each of `items`, and returns its id. */
export function seedTable(page: Page, name: string, items: string[] = []) {
  const rows = items.map((item) => ({ checked: false, category: '', item }))
  return page.evaluate((table) => retickDev.createTable(table), { name, rows })
}

export function navigateTo(page: Page, href: string) {
  return page.evaluate((target) => retickDev.navigate(target), href)
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap()
}

/** The database runs a query only after the queued writes have committed. */
export function waitForWrites(page: Page) {
  return page.evaluate(() => retickDev.services.database.queryAll('SELECT 1'))
}

export async function reloadApp(page: Page) {
  await waitForWrites(page)
  await page.reload()
}
