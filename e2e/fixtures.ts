import { test as baseTest, expect } from '@playwright/test'

/** A Wednesday at 07:12 in the tests' time zone, so that no test depends on the real date. */
const START_TIMESTAMP = Date.parse('2027-01-06T07:12:00-05:00')

/** Each test starts on a fresh install, and fails if the app logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const loggedMessages: string[] = []
    page.on('pageerror', (error) => loggedMessages.push(error.message))
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) loggedMessages.push(message.text())
    })
    // A dev server would otherwise reload the page when a file changes.
    await page.routeWebSocket(/./, () => undefined)
    await page.goto('/')
    await expect(page.getByText('No tables yet').first()).toBeVisible()
    await page.evaluate(
      (timestamp) =>
        retickDev.services.clock.setOffset(Math.ceil((timestamp - Date.now()) / 60_000)),
      START_TIMESTAMP,
    )
    await runTest(page)
    expect(loggedMessages).toEqual([])
  },
})

export { expect }
