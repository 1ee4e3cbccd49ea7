import type { Page } from '@playwright/test'
import { expect } from '../fixtures'

export interface ScreenState {
  name: string
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp
  /** Starts without the sample tables. */
  isFreshInstall?: boolean
  /** A browser has no on-screen keyboard, so screenshots shorten the viewport by its height. */
  isKeyboardOpen?: boolean
  /** Goes from the Tables screen to this state. */
  runSteps?: (page: Page) => Promise<unknown>
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
}

export async function openState(page: Page, state: ScreenState) {
  if (!state.isFreshInstall) await page.evaluate(() => retickDev.loadSampleTables())
  await state.runSteps?.(page)
  await waitForText(page, state.expectedText)
}

/** Waits until the DOM stops changing. Animations here write inline styles on each frame. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    let hasChanged = true
    const observer = new MutationObserver(() => (hasChanged = true))
    observer.observe(document.body, { attributes: true, childList: true, subtree: true })
    while (hasChanged) {
      hasChanged = false
      for (let frameIndex = 0; frameIndex < 6; frameIndex++)
        await new Promise(requestAnimationFrame)
    }
    observer.disconnect()
  })
}
