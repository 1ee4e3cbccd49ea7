import type { RowRecord } from '@/domain/row'
import {
  toSyncedTable,
  type LocalTableState,
  type TableDocument,
  type TableRecord,
} from '@/domain/table'
import type { Queryable, Transaction } from './database'
import { listRowRecords, removeRowRecords } from './rowRepository'
import { saveTable } from './tableRepository'

export async function readTableDocument(
  database: Queryable,
  table: TableRecord,
): Promise<TableDocument> {
  return { table: toSyncedTable(table), rows: await listRowRecords(database, table.id) }
}

/**
 * Replaces a table's stored content with `next`. It writes only the rows whose object identity is
 * not among `stored.rows`.
 */
export async function saveTableDocument(
  transaction: Transaction,
  stored: { localState: LocalTableState; rows: RowRecord[] },
  next: TableDocument,
): Promise<TableRecord> {
  const nextIds = new Set(next.rows.map((row) => row.id))
  const removedIds = stored.rows.map((row) => row.id).filter((id) => !nextIds.has(id))
  if (removedIds.length > 0) await removeRowRecords(transaction, next.table.id, removedIds)

  const storedRows = new Set(stored.rows)
  const changedRows = next.rows.filter((row) => !storedRows.has(row))
  return saveTable(transaction, { ...stored.localState, ...next.table }, changedRows)
}
