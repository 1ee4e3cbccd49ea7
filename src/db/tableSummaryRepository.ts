import type { LocalTime } from '@/domain/localTime'
import { getProgress, getResetState, isChecked } from '@/domain/resetState'
import type { RowRecord } from '@/domain/row'
import type { Progress, TableRecord } from '@/domain/table'
import type { Queryable } from './database'
import { listLiveTables } from './tableRepository'

const PREVIEW_ITEM_COUNT = 5
const PREVIEW_SCAN_ROW_COUNT = 40

export interface TableSummary extends Progress {
  table: TableRecord
  /** The first unchecked items among the table's first rows. */
  previewItems: string[]
}

/** Aggregates by check time, so that `isChecked` stays the only definition of a checked row. */
const SELECT_AGGREGATES = `
  SELECT id,
    (SELECT json_group_array(json_object('checkedLocalTime', checkedLocalTime, 'rowCount', rowCount))
     FROM (SELECT checkedLocalTime, count(*) AS rowCount FROM checklistRows
           WHERE tableId = checklistTables.id AND deletedAt IS NULL
           GROUP BY checkedLocalTime)) AS counts,
    (SELECT json_group_array(json_object('checkedLocalTime', checkedLocalTime, 'item', item))
     FROM (SELECT checkedLocalTime, item FROM checklistRows
           WHERE tableId = checklistTables.id AND deletedAt IS NULL
           ORDER BY position, id LIMIT ${PREVIEW_SCAN_ROW_COUNT})) AS firstRows
  FROM checklistTables WHERE deletedAt IS NULL`

/** Returns each live table with its counts, in creation order. */
export async function listTableSummaries(
  database: Queryable,
  localTime: LocalTime,
): Promise<TableSummary[]> {
  const [tables, aggregates] = await Promise.all([
    listLiveTables(database),
    database.queryAll<{ id: string; counts: string; firstRows: string }>(SELECT_AGGREGATES),
  ])
  const aggregatesById = new Map(aggregates.map((aggregate) => [aggregate.id, aggregate]))
  return tables.map((table) => {
    const { counts = '[]', firstRows = '[]' } = aggregatesById.get(table.id) ?? {}
    const state = getResetState(table, localTime)
    const rows: Pick<RowRecord, 'item' | 'checkedLocalTime'>[] = JSON.parse(firstRows)
    const previewItems = rows
      .filter((row) => row.item !== '' && !isChecked(row.checkedLocalTime, state))
      .slice(0, PREVIEW_ITEM_COUNT)
      .map((row) => row.item)
    return { table, previewItems, ...getProgress(JSON.parse(counts), state) }
  })
}
