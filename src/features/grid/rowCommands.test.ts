import { findTable } from '@/db/tableRepository'
import { updateTable } from '@/features/tables/tableCommands'
import { createTestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { findRowId, parseRowNotation, readRows, seedTable } from '../../../test/tableHelpers'
import {
  addRows,
  clearChecks,
  deleteRow,
  moveRow,
  renameCategory,
  setCellText,
  setRowsChecked,
} from './rowCommands'

let context, tableId, milkId, breadId

beforeEach(async () => {
  context = createTestContext()
  tableId = await seedTable(context, 'Groceries', ['Dairy/Milk*', 'Bakery/Bread*', 'Dairy/Eggs'])
  milkId = await findRowId(context, tableId, 'Milk')
  breadId = await findRowId(context, tableId, 'Bread')
})

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => parseRowNotation(`Row ${index}`))
}

test('adds rows after the given row', async () => {
  await addRows(context, {
    tableId,
    rows: ['Tea*', 'Jam'].map(parseRowNotation),
    afterRowId: milkId,
  })

  expect(await readRows(context, tableId)).toEqual([
    'Dairy/Milk*',
    'Tea*',
    'Jam',
    'Bakery/Bread*',
    'Dairy/Eggs',
  ])
})

test('keeps the order when repeated insertions exhaust a gap', async () => {
  const rows = createRows(30)

  for (const row of rows) await addRows(context, { tableId, rows: [row], afterRowId: milkId })

  const expectedItems = rows.map((row) => row.item).reverse()
  expect(await readRows(context, tableId)).toEqual([
    'Dairy/Milk*',
    ...expectedItems,
    'Bakery/Bread*',
    'Dairy/Eggs',
  ])
})

test('adds only the rows that fit within the row limit', async () => {
  expect(await addRows(context, { tableId, rows: createRows(2000) })).toEqual({
    addedCount: 1997,
    rejectedCount: 3,
  })
})

test('does not count a deleted row toward the row limit', async () => {
  await deleteRow(context, { tableId, rowId: milkId })

  expect(await addRows(context, { tableId, rows: createRows(2000) })).toEqual({
    addedCount: 1998,
    rejectedCount: 2,
  })
})

test.each([
  "'); DROP TABLE checklistRows; --",
  '{"a": [1]}',
  '007',
  'null',
  '__proto__',
  '牛乳 🥛 حليب \\n',
])('stores %s as text', async (text) => {
  await setCellText(context, { tableId, rowId: milkId, column: 'category', text })

  expect((await readRows(context, tableId))[0]).toBe(`${text}/Milk*`)
})

test('moves a row to the index of the target row', async () => {
  await moveRow(context, { tableId, rowId: milkId, targetRowId: breadId })

  expect(await readRows(context, tableId)).toEqual(['Bakery/Bread*', 'Dairy/Milk*', 'Dairy/Eggs'])
})

test('clears the checks of one category', async () => {
  await clearChecks(context, { tableId, category: 'Dairy' })

  expect(await readRows(context, tableId)).toEqual(['Dairy/Milk', 'Bakery/Bread*', 'Dairy/Eggs'])
})

test('writes no History entry when no row is checked', async () => {
  await clearChecks(context, { tableId })

  expect(await clearChecks(context, { tableId })).toBeNull()
})

test('writes no History entry for a row that is already deleted', async () => {
  await deleteRow(context, { tableId, rowId: milkId })

  expect(await deleteRow(context, { tableId, rowId: milkId })).toBeNull()
})

test('clears the filter when the last row of its category is deleted', async () => {
  await updateTable(context, tableId, { filterCategory: 'Bakery' })

  await deleteRow(context, { tableId, rowId: breadId })

  expect((await findTable(context.database, tableId)).filterCategory).toBeNull()
})

test('moves the filter to the new name of a category', async () => {
  await updateTable(context, tableId, { filterCategory: 'Dairy' })

  await renameCategory(context, { tableId, category: 'Dairy', name: 'Chilled' })

  expect((await findTable(context.database, tableId)).filterCategory).toBe('Chilled')
})

test('keeps the color of a renamed category', async () => {
  await renameCategory(context, { tableId, category: 'Dairy', name: 'Chilled' })

  expect((await findTable(context.database, tableId)).categoryColors).toContainEqual([
    'Chilled',
    'green',
  ])
})

test.each([
  ['addRows', () => addRows(context, { tableId, rows: createRows(2) })],
  ['setRowsChecked', () => setRowsChecked(context, { tableId, rowIds: [milkId], checked: false })],
  [
    'setCellText',
    () => setCellText(context, { tableId, rowId: milkId, column: 'item', text: 'Oat milk' }),
  ],
  ['moveRow', () => moveRow(context, { tableId, rowId: milkId, targetRowId: breadId })],
  ['deleteRow', () => deleteRow(context, { tableId, rowId: milkId })],
  ['clearChecks', () => clearChecks(context, { tableId })],
  [
    'renameCategory',
    () => renameCategory(context, { tableId, category: 'Dairy', name: 'Chilled' }),
  ],
])('%s changes nothing when the disk is full', async (_name, runCommand) => {
  await expectAtomicFailure(context, runCommand)
})
