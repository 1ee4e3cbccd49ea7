/**
 * Invariant: `mergeDocuments` is commutative, associative and idempotent, apart from the order of
 * `rows`. It drops no row, and deletion is a field of its own, so an edit never undeletes.
 */
import { mergeCompletionRecords } from './completionRecords'
import { ROW_FIELDS, type RowRecord } from './row'
import { TABLE_FIELDS, type SyncedTable, type TableDocument } from './table'
import { mergeFields } from './versionedFields'

function mergeTables(local: SyncedTable, remote: SyncedTable): SyncedTable {
  const table = mergeFields(TABLE_FIELDS, local, remote)
  const createdAt = Math.min(local.createdAt, remote.createdAt)
  const completionRecords = mergeCompletionRecords(
    local.completionRecords,
    remote.completionRecords,
  )
  if (createdAt === local.createdAt && completionRecords === local.completionRecords) return table
  return { ...table, createdAt, completionRecords }
}

function mergeRows(localRows: RowRecord[], remoteRows: RowRecord[]): RowRecord[] {
  const rowsById = new Map(localRows.map((row) => [row.id, row]))
  for (const remoteRow of remoteRows) {
    const localRow = rowsById.get(remoteRow.id)
    rowsById.set(remoteRow.id, localRow ? mergeFields(ROW_FIELDS, localRow, remoteRow) : remoteRow)
  }
  return [...rowsById.values()]
}

/** `local`, its table and each of its rows keep their object identity where `remote` adds nothing. */
export function mergeDocuments(local: TableDocument, remote: TableDocument): TableDocument {
  const table = mergeTables(local.table, remote.table)
  const rows = mergeRows(local.rows, remote.rows)
  const isUnchanged = table === local.table && rows.every((row, index) => row === local.rows[index])
  return isUnchanged ? local : { table, rows }
}

/** Compares values and timestamps, whatever the order of keys and rows. */
export function isSameDocument(first: TableDocument, second: TableDocument): boolean {
  return mergeDocuments(first, second) === first && mergeDocuments(second, first) === second
}
