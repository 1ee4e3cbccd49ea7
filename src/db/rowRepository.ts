import type { LocalTime } from '@/domain/localTime'
import { toRow, type CheckTimeCount, type ResetState } from '@/domain/resetState'
import { ROW_FIELDS, type Row, type RowRecord, type RowSource } from '@/domain/row'
import { foldText } from '@/domain/search'
import type { Queryable, Transaction } from './database'
import { listVersionedColumns, upsertRecords } from './upsertRecords'

const RECORD_COLUMNS = ['id', ...listVersionedColumns(ROW_FIELDS)]
const STORED_COLUMNS = ['tableId', 'foldedItem', 'foldedCategory', ...RECORD_COLUMNS]
const SELECT_RECORDS = `SELECT ${RECORD_COLUMNS.join(', ')} FROM checklistRows WHERE tableId = ?`
const FROM_LIVE_ROWS = 'FROM checklistRows WHERE tableId = ? AND deletedAt IS NULL'

/** Returns the table's live rows in manual order. */
export async function listRows(
  database: Queryable,
  tableId: string,
  resetState: ResetState,
): Promise<Row[]> {
  const records = await database.queryAll<RowSource>(
    `SELECT id, position, category, item, checkedLocalTime ${FROM_LIVE_ROWS} ORDER BY position, id`,
    [tableId],
  )
  return records.map((record) => toRow(record, resetState))
}

/** Returns all of the table's records, tombstones included, ordered by id. */
export function listRowRecords(database: Queryable, tableId: string): Promise<RowRecord[]> {
  return database.queryAll(`${SELECT_RECORDS} ORDER BY id`, [tableId])
}

export function findRowRecords(
  database: Queryable,
  tableId: string,
  rowIds: readonly string[],
): Promise<RowRecord[]> {
  return database.queryAll(`${SELECT_RECORDS} AND id IN (SELECT value FROM json_each(?))`, [
    tableId,
    JSON.stringify(rowIds),
  ])
}

export async function countRows(database: Queryable, tableId: string): Promise<number> {
  const [result] = await database.queryAll<{ rowCount: number }>(
    `SELECT count(*) AS rowCount ${FROM_LIVE_ROWS}`,
    [tableId],
  )
  return result?.rowCount ?? 0
}

/** Returns the ids and positions of the table's last `rowCount` live rows, in manual order. */
export async function listLastPositions(
  database: Queryable,
  tableId: string,
  rowCount: number,
): Promise<Pick<Row, 'id' | 'position'>[]> {
  const rows = await database.queryAll<Pick<Row, 'id' | 'position'>>(
    `SELECT id, position ${FROM_LIVE_ROWS} ORDER BY position DESC, id DESC LIMIT ?`,
    [tableId, rowCount],
  )
  return rows.reverse()
}

export function countRowsByCheckTime(
  database: Queryable,
  tableId: string,
): Promise<CheckTimeCount[]> {
  return database.queryAll(
    `SELECT checkedLocalTime, count(*) AS rowCount ${FROM_LIVE_ROWS} GROUP BY checkedLocalTime`,
    [tableId],
  )
}

export async function listCategories(database: Queryable, tableId: string): Promise<string[]> {
  const rows = await database.queryAll<{ category: string }>(
    `SELECT DISTINCT category ${FROM_LIVE_ROWS}`,
    [tableId],
  )
  return rows.map((row) => row.category)
}

/** Publishes nothing. Commands write rows through `saveTable`. */
export function upsertRowRecords(
  transaction: Transaction,
  tableId: string,
  rows: readonly RowRecord[],
): Promise<void> {
  const records = rows.map((row) => ({
    ...row,
    tableId,
    foldedItem: foldText(row.item),
    foldedCategory: foldText(row.category),
  }))
  return upsertRecords(transaction, 'checklistRows', STORED_COLUMNS, records)
}

export function removeRowRecords(
  transaction: Transaction,
  tableId: string,
  rowIds: readonly string[],
): Promise<void> {
  return transaction.execute(
    'DELETE FROM checklistRows WHERE tableId = ? AND id IN (SELECT value FROM json_each(?))',
    [tableId, JSON.stringify(rowIds)],
  )
}

/** Returns the ids of the live rows that were checked in `[start, end)`. */
export async function listRowIdsByCheckTime(
  database: Queryable,
  tableId: string,
  { start, end }: { start: LocalTime; end: LocalTime },
): Promise<string[]> {
  const rows = await database.queryAll<{ id: string }>(
    `SELECT id ${FROM_LIVE_ROWS} AND checkedLocalTime >= ? AND checkedLocalTime < ?`,
    [tableId, start, end],
  )
  return rows.map((row) => row.id)
}
