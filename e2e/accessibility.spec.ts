import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { CATALOG } from './catalog'
import { openState, waitForStableLayout } from './catalog/ScreenState'
import { expect, test } from './fixtures'

async function findSeriousViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme })
  await waitForStableLayout(page)
  // The default mode opens a second page to merge the results of iframes, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    )
}

for (const state of CATALOG) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openState(page, state)

    expect(await findSeriousViolations(page, 'light')).toEqual([])
    expect(await findSeriousViolations(page, 'dark')).toEqual([])
  })
}
