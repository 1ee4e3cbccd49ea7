import { mergeDocuments } from './merge'
import { purgeDocument } from './purge'
import { createRowRecord, updateRowRecord } from './row'
import { createDefaultTable, updateTableRecord } from './table'

const DELETED_AT = Date.parse('2027-03-01T09:00Z')
const AFTER_30_DAYS = Date.parse('2027-03-31T09:00Z')

const values = { category: 'Dairy', position: 1, checkedLocalTime: '2027-03-01T07:00' }
const table = updateTableRecord(createDefaultTable('table', 1), { name: 'Groceries' }, 1)
const liveRow = createRowRecord('x', { ...values, item: 'Milk' }, 1)
const deletedRow = updateRowRecord(
  createRowRecord('y', { ...values, item: 'Eggs' }, 1),
  { deletedAt: DELETED_AT },
  DELETED_AT,
)
const rows = [liveRow, deletedRow]

test('a deleted row keeps its content for 30 days', () => {
  expect(purgeDocument({ table, rows }, AFTER_30_DAYS)).toEqual({ table, rows })
})

test('after 30 days only the id and the deletion of a row remain', () => {
  expect(purgeDocument({ table, rows }, AFTER_30_DAYS + 1).rows).toMatchObject([
    liveRow,
    { id: 'y', item: '', category: '', checkedLocalTime: null, deletedAtTimestamp: DELETED_AT },
  ])
})

test('a purged table keeps only its own tombstone and those of its rows', () => {
  const deletedTable = updateTableRecord(table, { deletedAt: DELETED_AT }, DELETED_AT)

  expect(purgeDocument({ table: deletedTable, rows }, AFTER_30_DAYS + 1)).toMatchObject({
    table: { id: 'table', name: '', deletedAt: DELETED_AT },
    rows: [{ id: 'y', item: '', deletedAt: DELETED_AT }],
  })
})

test('a row that another device restored wins over its tombstone', () => {
  const purged = purgeDocument({ table, rows: [deletedRow] }, AFTER_30_DAYS + 1)
  const restoredRow = updateRowRecord(deletedRow, { deletedAt: null }, DELETED_AT + 1)

  expect(mergeDocuments(purged, { table, rows: [restoredRow] }).rows).toEqual([restoredRow])
})
