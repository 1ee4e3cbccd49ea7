import type { TableRecord } from '@/domain/table'
import type { Queryable } from './database'

interface TableRevision extends Pick<TableRecord, 'id' | 'schedule' | 'lastResetSlot'> {
  /** Increases with every write to the table or its rows. */
  revision: number
}

/** Returns what decides whether a live table's widget data is outdated, in creation order. */
export async function listLiveTableRevisions(database: Queryable): Promise<TableRevision[]> {
  const tables = await database.queryAll<Omit<TableRevision, 'schedule'> & { schedule: string }>(
    `SELECT id, revision, schedule, lastResetSlot FROM checklistTables
     WHERE deletedAt IS NULL ORDER BY createdAt, rowid`,
  )
  return tables.map((table) => ({ ...table, schedule: JSON.parse(table.schedule) }))
}

/** Returns the ids of the table's first `rowCount` live rows, in manual order. */
export async function listFirstRowIds(
  database: Queryable,
  tableId: string,
  rowCount: number,
): Promise<string[]> {
  const rows = await database.queryAll<{ id: string }>(
    `SELECT id FROM checklistRows WHERE tableId = ? AND deletedAt IS NULL
     ORDER BY position, id LIMIT ?`,
    [tableId, rowCount],
  )
  return rows.map((row) => row.id)
}
