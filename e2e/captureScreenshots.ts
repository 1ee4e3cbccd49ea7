import path from 'node:path'
import type { Page } from '@playwright/test'
import { CATALOG } from './catalog'
import { openState, waitForStableLayout, waitForText } from './catalog/ScreenState'
import { test } from './fixtures'

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots')
const MAX_TIMER_DELAY_MS = 4000

const DEVICES = [
  { width: 390, height: 844, keyboardHeight: 336 },
  { width: 320, height: 568, keyboardHeight: 253 },
  // A shorter viewport would remove the sidebar, which a real keyboard does not.
  { width: 1180, height: 820, keyboardHeight: 0 },
]

/** Drops long timers, so that no snackbar expires and no sync retries between two screenshots. */
function disableLongTimers(page: Page) {
  return page.evaluate((maxDelayMs) => {
    const startTimer = window.setTimeout.bind(window)
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs > maxDelayMs ? 0 : startTimer(handler, delayMs, ...args),
    })
  }, MAX_TIMER_DELAY_MS)
}

test.use({ deviceScaleFactor: 2 })

for (const state of CATALOG) {
  test(state.name, async ({ page }) => {
    await disableLongTimers(page)
    await openState(page, state)

    for (const { width, height, keyboardHeight } of DEVICES) {
      await page.setViewportSize({
        width,
        height: state.isKeyboardOpen ? height - keyboardHeight : height,
      })
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await waitForStableLayout(page)
        await waitForText(page, state.expectedText)
        const fileName = `${state.name}-${colorScheme}.png`
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, fileName),
          animations: 'disabled',
        })
      }
    }
  })
}
