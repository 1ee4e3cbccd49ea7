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

/** The table and each row keep the object identity of `local` where `remote` adds nothing. */
export function mergeDocuments(local: TableDocument, remote: TableDocument): TableDocument {
  return { table: mergeTables(local.table, remote.table), rows: mergeRows(local.rows, remote.rows) }
}

/** Returns whether merging `remote` into `local` would change nothing. */
function includesDocument(local: TableDocument, remote: TableDocument): boolean {
  const { table, rows } = mergeDocuments(local, remote)
  return table === local.table && rows.every((row, index) => row === local.rows[index])
}

/** Compares values and timestamps, whatever the order of keys and rows. */
export function isSameDocument(first: TableDocument, second: TableDocument): boolean {
  return includesDocument(first, second) && includesDocument(second, first)
}
