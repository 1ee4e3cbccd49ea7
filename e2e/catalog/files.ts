import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { navigateTo } from '../appPage'
import type { ScreenState } from './ScreenState'
import { longPressByRole, tapButtons } from './steps'

const CSV_TEXT =
  'checked,Room,Task\ntrue,Kitchen,Descale the kettle\nfalse,Kitchen,Clean the oven\nfalse,Hall,Test the smoke alarm\n'

async function importFile(page: Page, name: string, text: string) {
  await navigateTo(page, '/import')
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButtons(page, 'Choose a file'),
  ])
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })
}

async function openBackupSheet(page: Page) {
  await navigateTo(page, '/settings')
  await tapButtons(page, 'Back up everything')
}

export const files: ScreenState[] = [
  {
    name: 'import',
    expectedText: 'Choose a file',
    runSteps: (page) => navigateTo(page, '/import'),
  },
  {
    name: 'import-preview',
    expectedText: 'Import 3 rows',
    runSteps: (page) => importFile(page, 'Spring cleaning.csv', CSV_TEXT),
  },
  {
    name: 'import-unreadable',
    expectedText: 'Couldn’t read this file',
    runSteps: (page) => importFile(page, 'Truncated.json', '{"version":'),
  },
  {
    name: 'import-progress',
    expectedText: 'Reading “Stockroom.csv”',
    async runSteps(page) {
      await page.evaluate(() => {
        const readBytes = () => new Promise<never>(() => undefined)
        retickDev.services.files.pickFile = async () => ({
          name: 'Stockroom.csv',
          byteCount: 1024,
          readBytes,
        })
      })
      await navigateTo(page, '/import')
      await tapButtons(page, 'Choose a file')
    },
  },
  { name: 'backup', expectedText: 'Save backup', runSteps: openBackupSheet },
  {
    name: 'restore-preview',
    expectedText: 'Deleted since the backup',
    async runSteps(page) {
      await openBackupSheet(page)
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        tapButtons(page, 'Save backup'),
      ])
      const backupText = await readFile(await download.path(), 'utf8')
      await page.goto('/')
      await longPressByRole(page, 'button', /^Groceries/)
      await tapButtons(page, 'Delete table')
      await importFile(page, download.suggestedFilename(), backupText)
    },
  },
]
