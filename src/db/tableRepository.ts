import { assignCategoryColors } from '@/domain/categoryColors'
import { isLive, type RowRecord } from '@/domain/row'
import { INITIAL_LOCAL_STATE, TABLE_FIELDS, type TableRecord } from '@/domain/table'
import type { Queryable, Transaction } from './database'
import { listCategories, upsertRowRecords } from './rowRepository'
import { listVersionedColumns, upsertRecords } from './upsertRecords'

const COLUMNS = [
  'id',
  'createdAt',
  'completionRecords',
  ...listVersionedColumns(TABLE_FIELDS),
  ...Object.keys(INITIAL_LOCAL_STATE),
]
const SELECT_TABLES = `SELECT ${COLUMNS.join(', ')} FROM checklistTables`

type JsonColumn = 'schedule' | 'completionRecords' | 'categoryColors'
type StoredTable = Omit<TableRecord, JsonColumn | 'hideChecked'> &
  Record<JsonColumn, string> & { hideChecked: number }

function toTableRecord(stored: StoredTable): TableRecord {
  return {
    ...stored,
    hideChecked: stored.hideChecked === 1,
    schedule: JSON.parse(stored.schedule),
    completionRecords: JSON.parse(stored.completionRecords),
    categoryColors: JSON.parse(stored.categoryColors),
  }
}

/** Finds a table, whether it is live or deleted. */
export async function findTable(database: Queryable, tableId: string): Promise<TableRecord | null> {
  const [stored] = await database.queryAll<StoredTable>(`${SELECT_TABLES} WHERE id = ?`, [tableId])
  return stored ? toTableRecord(stored) : null
}

export async function findLiveTable(
  database: Queryable,
  tableId: string,
): Promise<TableRecord | null> {
  const table = await findTable(database, tableId)
  return table && isLive(table) ? table : null
}

/** Returns every table, deleted ones included, in creation order. */
export async function listAllTables(database: Queryable): Promise<TableRecord[]> {
  const stored = await database.queryAll<StoredTable>(`${SELECT_TABLES} ORDER BY createdAt, rowid`)
  return stored.map(toTableRecord)
}

export async function listLiveTables(database: Queryable): Promise<TableRecord[]> {
  return (await listAllTables(database)).filter(isLive)
}

/** Gives new categories a color, and clears a filter whose category no longer exists. */
async function reconcileCategories(
  transaction: Transaction,
  table: TableRecord,
  changedRows: readonly RowRecord[],
): Promise<TableRecord> {
  const colors = new Map(table.categoryColors)
  const changedCategories = changedRows.filter(isLive).map((row) => row.category)
  const hasNewCategory = changedCategories.some((category) => category && !colors.has(category))
  const isFilterValid = (categories: string[]): boolean =>
    table.filterCategory === null || categories.includes(table.filterCategory)
  if (!hasNewCategory && isFilterValid(changedCategories)) return table

  const categories = await listCategories(transaction, table.id)
  return {
    ...table,
    categoryColors: [...assignCategoryColors(categories, table.categoryColors)],
    filterCategory: isFilterValid(categories) ? table.filterCategory : null,
  }
}

/** Writes `table` and its `changedRows`, publishes the change and returns the stored table. */
export async function saveTable(
  transaction: Transaction,
  table: TableRecord,
  changedRows: RowRecord[] = [],
): Promise<TableRecord> {
  let savedTable = table
  if (changedRows.length > 0) {
    await upsertRowRecords(transaction, table.id, changedRows)
    savedTable = await reconcileCategories(transaction, table, changedRows)
  }
  await upsertRecords(transaction, 'checklistTables', COLUMNS, [savedTable])
  await transaction.execute('UPDATE checklistTables SET revision = revision + 1 WHERE id = ?', [
    table.id,
  ])
  transaction.publishChange({ type: 'table', table: savedTable, rows: changedRows })
  return savedTable
}
