import { createNumberedItems } from '../test/createNumberedItems'
import { reloadApp } from './appPage'
import { expect, test } from './fixtures'
import { expectRows, getVisibleRows, openNewTable } from './gridPage'
import { startTouchDrag } from './touchInput'

const ITEMS = ['Milk', 'Bread', 'Eggs']

for (const { title, distance, endType, expectedRows } of [
  {
    title: 'a swipe to the left deletes the row',
    distance: -160,
    endType: 'touchEnd',
    expectedRows: ['Milk', 'Eggs'],
  },
  {
    title: 'a short swipe deletes nothing',
    distance: -60,
    endType: 'touchEnd',
    expectedRows: ITEMS,
  },
  {
    title: 'a swipe that the system cancels deletes nothing',
    distance: -160,
    endType: 'touchCancel',
    expectedRows: ITEMS,
  },
]) {
  test(title, async ({ page }) => {
    await openNewTable(page, ITEMS)

    const endTouch = await startTouchDrag(page.getByRole('button', { name: 'Item: Bread' }), {
      x: distance,
      y: 0,
    })
    await endTouch(endType)
    await expect(page.getByText('Delete', { exact: true })).toBeHidden()
    await reloadApp(page)

    await expectRows(page, expectedRows)
  })
}

test('a swipe from the edge of the screen deletes nothing', async ({ page }) => {
  await openNewTable(page, ITEMS)

  const endTouch = await startTouchDrag(page.getByTestId('drag-handle').first(), { x: -240, y: 0 })
  await endTouch()
  await reloadApp(page)

  await expectRows(page, ITEMS)
})

test('dragging a handle moves the row', async ({ page }) => {
  await openNewTable(page, ITEMS)

  const endTouch = await startTouchDrag(page.getByTestId('drag-handle').first(), { x: 0, y: 96 })
  await endTouch()
  await expectRows(page, ['Bread', 'Eggs', 'Milk'])
  await reloadApp(page)

  await expectRows(page, ['Bread', 'Eggs', 'Milk'])
})

test('a row held at the bottom edge scrolls to the end of the list', async ({ page }) => {
  await openNewTable(page, createNumberedItems(40))

  const endTouch = await startTouchDrag(page.getByTestId('drag-handle').first(), { x: 0, y: 590 })
  await expect(page.getByRole('button', { name: 'Add row' })).toBeInViewport({ ratio: 1 })
  await endTouch()

  await expect
    .poll(async () => (await getVisibleRows(page)).slice(-2))
    .toEqual(['Item 40', 'Item 1'])
})

test('lifting the top row of a scrolled list does not scroll it', async ({ page }) => {
  await openNewTable(page, Array(40).fill('Tea'))
  const list = page.getByTestId('grid-list')
  await list.evaluate((element) => element.scrollBy(0, 96))

  await startTouchDrag(page.getByTestId('drag-handle').nth(2), { x: 0, y: 30 })

  await expect(list).toHaveJSProperty('scrollTop', 96)
})
