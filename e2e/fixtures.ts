import { test as baseTest, expect } from '@playwright/test'

/** Each test starts on a fresh install, and fails if the app logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(error.message))
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text())
    })
    // A dev server would otherwise reload the page when a file changes.
    await page.routeWebSocket(/./, () => undefined)
    await page.goto('/')
    await expect(page.getByText('No tables yet').first()).toBeVisible()
    await runTest(page)
    expect(problems).toEqual([])
  },
})

export { expect }
