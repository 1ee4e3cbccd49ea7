import type { Page } from '@playwright/test'

type Role = Parameters<Page['getByRole']>[0]

export function tapByRole(page: Page, role: Role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).last().click()
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapByRole(page, 'button', name)
}

export function longPressByRole(page: Page, role: Role, name: RegExp) {
  return page.getByRole(role, { name }).click({ delay: 800 })
}

export async function searchRows(page: Page, query: string) {
  await tapButtons(page, 'Search all tables')
  await page.getByRole('searchbox').fill(query)
}

export function shareText(page: Page, text: string) {
  return page.evaluate((value) => retickDev.services.shareReceiver.shareText(value), text)
}

export function executeSql(page: Page, sql: string) {
  return page.evaluate((source) => retickDev.services.database.queryAll(source), sql)
}
