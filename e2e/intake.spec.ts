import { seedTable, tapButton } from './appPage'
import { test } from './fixtures'
import { expectRows } from './gridPage'

test.beforeEach(({ page }) => seedTable(page, 'Groceries'))

test('a double-tapped Add appends the shared lines once', async ({ page }) => {
  await page.evaluate(() => retickDev.services.shareReceiver.shareText('Milk\n- Bread'))

  await page.getByRole('button', { name: 'Add 2 rows to Groceries' }).dblclick()

  await expectRows(page, ['Milk', 'Bread'])
})

test('a voice request from the dev panel appends a row', async ({ page }) => {
  await tapButton(page, /^Groceries/)
  await page.keyboard.press('Control+.')

  await tapButton(page, 'Ask Siri')
  await tapButton(page, 'Close')

  await expectRows(page, ['Milk'])
})
