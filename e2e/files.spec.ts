import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { expect, test } from './fixtures'

const CSV_TEXT = '\ufeffchecked,Room,Task\r\ntrue,Café,"Mop, then dry"\r\nfalse,,\'=1+1\r\n'

async function previewImport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap()
  await page.getByRole('button', { name: 'Import a file' }).tap()
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).tap(),
  ])
  await chooser.setFiles({
    name: 'Chores.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  })
}

test('an imported CSV file exports byte for byte', async ({ page }) => {
  await previewImport(page)
  await page.getByRole('button', { name: 'Import 2 rows' }).tap()

  await page.getByRole('button', { name: 'Export' }).tap()
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share file' }).tap(),
  ])

  expect(await readFile(await download.path(), 'utf8')).toBe(CSV_TEXT)
})

test('a double-tapped Import creates one table', async ({ page }) => {
  await previewImport(page)

  await page.getByRole('button', { name: 'Import 2 rows' }).dblclick()
  await page.getByRole('button', { name: 'Back', exact: true }).tap()
  await page.getByRole('tab', { name: 'Tables' }).tap()

  await expect(page.getByRole('button', { name: /^Chores/ })).toHaveCount(1)
})
