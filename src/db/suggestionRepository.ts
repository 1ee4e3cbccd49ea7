import type { RowRecord } from '@/domain/row'
import type { Queryable } from './database'

/**
 * Bounds the time of a query, since writes queue behind it. If more rows share a prefix, only the
 * first found are ranked, and a longer prefix reaches the others.
 */
const MAX_SCANNED_ROW_COUNT = 500

interface SuggestionFilter {
  tableId: string
  /** The row being edited, which is never its own suggestion. */
  rowId: string
  foldedPrefix: string
}

type UsedItem = Pick<RowRecord, 'item' | 'category'>

/** Returns the bounds between which all text that starts with `prefix` sorts. */
function getPrefixBounds(prefix: string): [string, string] {
  return [prefix, `${prefix}\u{10ffff}`]
}

/** Beside `max()`, SQLite takes the bare `item` column from the newest row: its latest spelling. */
const SELECT_USED_ITEMS = `
  WITH tableUses AS (
    SELECT foldedItem, item, itemTimestamp, category, categoryTimestamp FROM checklistRows
    WHERE foldedItem BETWEEN ? AND ? AND deletedAt IS NULL AND NOT (tableId = ? AND id = ?)
      AND tableId IN (SELECT id FROM checklistTables WHERE deletedAt IS NULL)
    LIMIT ${MAX_SCANNED_ROW_COUNT}
  ), templateUses AS (
    SELECT foldedItem, item, 0, category, 0 FROM templateRows WHERE foldedItem BETWEEN ? AND ?
    LIMIT ${MAX_SCANNED_ROW_COUNT}
  ), uses AS MATERIALIZED (
    SELECT * FROM tableUses UNION ALL SELECT * FROM templateUses
  ), topItems AS (
    SELECT foldedItem, item, count(*) AS useCount, max(itemTimestamp) AS lastUsedAt FROM uses
    GROUP BY foldedItem ORDER BY useCount DESC, lastUsedAt DESC, foldedItem LIMIT ?
  )
  SELECT item, coalesce((
    SELECT category FROM uses WHERE foldedItem = topItems.foldedItem AND category <> ''
    ORDER BY categoryTimestamp DESC LIMIT 1
  ), '') AS category
  FROM topItems ORDER BY useCount DESC, lastUsedAt DESC, foldedItem`

/** Returns the items of all tables and saved templates, most used first, with their last category. */
export function listUsedItems(
  database: Queryable,
  { tableId, rowId, foldedPrefix }: SuggestionFilter,
  limit: number,
): Promise<UsedItem[]> {
  const bounds = getPrefixBounds(foldedPrefix)
  return database.queryAll(SELECT_USED_ITEMS, [...bounds, tableId, rowId, ...bounds, limit])
}

/** Returns the table's rows that hold a check, expired or not, in manual order. */
export function listItemChecks(
  database: Queryable,
  { tableId, rowId, foldedPrefix }: SuggestionFilter,
): Promise<Pick<RowRecord, 'id' | 'item' | 'checkedLocalTime'>[]> {
  return database.queryAll(
    `SELECT id, item, checkedLocalTime FROM checklistRows
     WHERE tableId = ? AND id <> ? AND deletedAt IS NULL
       AND checkedLocalTime IS NOT NULL AND instr(foldedItem, ?) = 1
     ORDER BY position, id`,
    [tableId, rowId, foldedPrefix],
  )
}

/** Returns the table's categories, most recently assigned first, then most used. */
export function listUsedCategories(
  database: Queryable,
  tableId: string,
): Promise<{ category: string; foldedCategory: string }[]> {
  return database.queryAll(
    `SELECT category, foldedCategory FROM checklistRows
     WHERE tableId = ? AND deletedAt IS NULL AND category <> ''
     GROUP BY category ORDER BY max(categoryTimestamp) DESC, count(*) DESC, min(position)`,
    [tableId],
  )
}
