import { reloadApp, tapButton } from './appPage'
import { expect, test } from './fixtures'
import { expectRows, openNewTable, pasteText } from './gridPage'

async function createBlankTable(page, name) {
  await tapButton(page, 'Blank table')
  await page.getByRole('textbox').fill(name)
  await tapButton(page, 'Create table')
  await expect(page.getByRole('textbox', { name: 'Item' })).toBeFocused()
}

test('acceptance 2: Return stores the row and focuses an empty Item cell below it', async ({
  page,
}) => {
  await createBlankTable(page, 'Gym bag')

  await page.keyboard.type('Towel\nShoes\n')

  await expectRows(page, ['Towel', 'Shoes', 'Empty'])
  await expect(page.getByRole('textbox', { name: 'Item' })).toBeFocused()
})

test('acceptance 3: a confirmed paste adds one row for each line', async ({ page }) => {
  await createBlankTable(page, 'Groceries')

  await pasteText(page, 'Milk\n\nEggs\n- Bread')
  await tapButton(page, 'Add 3 rows')

  await expectRows(page, ['Milk', 'Eggs', 'Bread'])
})

test('a daycare bag is filled, reset, restored and still there after a reload', async ({
  page,
}) => {
  await createBlankTable(page, 'Daycare bag')
  await page.keyboard.type('Sun hat\n')
  await pasteText(page, 'Meals\tLunch box\nNap\tBlanket')
  await tapButton(page, 'Add 2 rows')
  await tapButton(page, 'Table menu')
  await tapButton(page, /^Auto reset/)
  await page.getByText('Daily', { exact: true }).tap()
  await tapButton(page, 'Save')
  await page.getByRole('checkbox', { name: 'Sun hat' }).tap()
  await page.getByRole('checkbox', { name: 'Blanket' }).tap()
  await reloadApp(page)
  await expectRows(page, ['Sun hat*', 'Lunch box, Meals', 'Blanket, Nap*'])

  await page.evaluate(() => retickDev.advanceClock(24 * 60))
  await expectRows(page, ['Sun hat', 'Lunch box, Meals', 'Blanket, Nap'])
  await tapButton(page, 'Undo')
  await reloadApp(page)

  await expectRows(page, ['Sun hat*', 'Lunch box, Meals', 'Blanket, Nap*'])
})

test('fast typing across Return loses no character', async ({ page }) => {
  const items = ['Egg', 'Eggs', 'a', 'aa', 'Oat milk', 'Tea']
  await createBlankTable(page, 'Groceries')

  await page.keyboard.type(`${items.join('\n')}\n\n`)

  await expectRows(page, items)
})

test('confirming an IME composition does not move the editor', async ({ page }) => {
  await createBlankTable(page, 'Groceries')
  const session = await page.context().newCDPSession(page)

  await session.send('Input.imeSetComposition', {
    text: 'かぎ',
    selectionStart: 2,
    selectionEnd: 2,
  })
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  })
  await session.send('Input.insertText', { text: '鍵' })

  await expect(page.getByRole('textbox')).toHaveValue('鍵')
})

test('the edited row stays visible as Return moves below the viewport', async ({ page }) => {
  await createBlankTable(page, 'Groceries')

  await page.keyboard.type('Tea\n'.repeat(30))

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 })
})

test('the edited row stays visible when the viewport shrinks', async ({ page }) => {
  await openNewTable(page, [...Array(9).fill('Tea'), 'Milk'])
  await tapButton(page, 'Item: Milk')

  await page.setViewportSize({ width: 390, height: 400 })

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 })
})

test('editing a wrapped cell does not change its height', async ({ page }) => {
  await openNewTable(page, ['Two bibs and a spoon, labeled with her name'])
  const cell = page.getByRole('button', { name: /^Item: Two bibs/ })
  await expect(cell).toHaveCSS('height', '69px')

  await cell.tap()

  await expect(page.getByRole('textbox')).toBeFocused()
  await expect(cell).toHaveCSS('height', '69px')
})

test('resizing to the tablet layout keeps the typed text', async ({ page }) => {
  await createBlankTable(page, 'Groceries')
  await page.keyboard.type('Oat')

  await page.setViewportSize({ width: 1180, height: 820 })
  await expect(page.getByRole('button', { name: 'Search all tables' })).toBeVisible()
  await page.keyboard.type(' milk')

  await expect(page.getByRole('textbox', { name: 'Item' })).toHaveValue('Oat milk')
})
