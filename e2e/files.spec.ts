import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { tapButton } from './appPage'
import { expect, test } from './fixtures'

const CSV_TEXT = '\ufeffchecked,Room,Task\r\ntrue,Café,"Mop, then dry"\r\nfalse,,\'=1+1\r\n'

async function previewImport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap()
  await tapButton(page, 'Import a file')
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose a file'),
  ])
  await chooser.setFiles({
    name: 'Chores.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  })
}

test('an imported CSV file exports byte for byte', async ({ page }) => {
  await previewImport(page)
  await tapButton(page, 'Import 2 rows')

  await tapButton(page, 'Export')
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Share file'),
  ])

  expect(await readFile(await download.path(), 'utf8')).toBe(CSV_TEXT)
})

test('a double-tapped Import creates one table', async ({ page }) => {
  await previewImport(page)

  await page.getByRole('button', { name: 'Import 2 rows' }).dblclick()
  await tapButton(page, 'Back')
  await page.getByRole('tab', { name: 'Tables' }).tap()

  await expect(page.getByRole('button', { name: /^Chores/ })).toHaveCount(1)
})
