import type { Timestamp } from '@/domain/localTime'
import type { Queryable } from './database'

interface DeletedTable {
  id: string
  deletedAt: Timestamp
  rowCount: number
}

/**
 * Returns the tables that still hold content deleted before `threshold`. Purged content has
 * timestamp 0.
 */
export async function listPurgeableTableIds(
  database: Queryable,
  threshold: Timestamp,
): Promise<string[]> {
  const tables = await database.queryAll<{ id: string }>(
    `SELECT id FROM checklistTables
     WHERE (deletedAt < ? AND nameTimestamp > 0)
        OR id IN (SELECT tableId FROM checklistRows WHERE deletedAt < ? AND itemTimestamp > 0)`,
    [threshold, threshold],
  )
  return tables.map((table) => table.id)
}

/** Returns the tables that were deleted at or after `threshold` and still have their content. */
export function listRestorableTables(
  database: Queryable,
  threshold: Timestamp,
): Promise<DeletedTable[]> {
  return database.queryAll(
    `SELECT id, deletedAt,
       (SELECT count(*) FROM checklistRows
        WHERE tableId = checklistTables.id AND deletedAt IS NULL) AS rowCount
     FROM checklistTables WHERE deletedAt >= ? AND nameTimestamp > 0 ORDER BY deletedAt DESC`,
    [threshold],
  )
}
