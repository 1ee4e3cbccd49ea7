import type { Page } from '@playwright/test'

type Role = Parameters<Page['getByRole']>[0]

export const LONG_NAME = 'Everything for the long weekend at the lake with our cousins'

export function tapByRole(page: Page, role: Role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true }).last().click()
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapByRole(page, 'button', name)
}

export function longPressByRole(page: Page, role: Role, name: RegExp) {
  return page.getByRole(role, { name }).click({ delay: 800 })
}

export function navigateTo(page: Page, href: string) {
  return page.evaluate((target) => retickDev.navigate(target), href)
}

export function executeSql(page: Page, sql: string) {
  return page.evaluate((source) => retickDev.services.database.queryAll(source), sql)
}
