import type { RowSource } from '@/domain/row'
import type { Queryable } from './database'

type MatchingRow = RowSource & { tableId: string }

/** CROSS JOIN keeps the tables as the outer loop, so rows come from the indexes in result order. */
const FROM_MATCHING_ROWS = `
  FROM checklistTables AS tables CROSS JOIN checklistRows AS matches ON matches.tableId = tables.id
  WHERE tables.deletedAt IS NULL AND matches.deletedAt IS NULL
    AND (instr(foldedItem, ?) OR instr(foldedCategory, ?))`

/** Returns matches by table in creation order, then in manual order. The scan stops at `limit`. */
export function listMatchingRows(
  database: Queryable,
  foldedQuery: string,
  limit: number,
): Promise<MatchingRow[]> {
  return database.queryAll(
    `SELECT tableId, matches.id, position, category, item, checkedLocalTime ${FROM_MATCHING_ROWS}
     ORDER BY tables.createdAt, tables.rowid, position, matches.id LIMIT ?`,
    [foldedQuery, foldedQuery, limit],
  )
}

/** Returns the match count of each table that has a match, by table id. It scans every row. */
export async function countMatchingRows(
  database: Queryable,
  foldedQuery: string,
): Promise<Map<string, number>> {
  const counts = await database.queryAll<{ tableId: string; matchCount: number }>(
    `SELECT tableId, count(*) AS matchCount ${FROM_MATCHING_ROWS} GROUP BY tables.id`,
    [foldedQuery, foldedQuery],
  )
  return new Map(counts.map(({ tableId, matchCount }) => [tableId, matchCount]))
}
