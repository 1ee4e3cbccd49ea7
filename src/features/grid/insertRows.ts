import type { Transaction } from '@/db/database'
import { countRows, findRowRecords, listLastPositions } from '@/db/rowRepository'
import { saveTable } from '@/db/tableRepository'
import { MAX_ROW_COUNT } from '@/domain/limits'
import { getInsertPositions } from '@/domain/positions'
import { getCheckedLocalTime } from '@/domain/resetState'
import { createRowRecord, updateRowRecord, type RowContent } from '@/domain/row'
import { normalizeCellText } from '@/domain/text'
import type { CommandScope } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'

export interface RowInsertion {
  tableId: string
  /** A row has an `id` if the grid already shows it. */
  rows: readonly (RowContent & { id?: string })[]
  /** Without it, or if that row no longer exists, the rows go to the end. */
  afterRowId?: string
}

export interface InsertionResult {
  addedCount: number
  /** How many rows did not fit within the row limit. */
  rejectedCount: number
}

async function planPositions(
  transaction: Transaction,
  { tableId, afterRowId }: RowInsertion,
  storedRowCount: number,
  rowIds: string[],
): Promise<Map<string, number>> {
  // Appending never renumbers, so it needs only the last row.
  const rows = await listLastPositions(transaction, tableId, afterRowId ? storedRowCount : 1)
  const afterIndex = rows.findIndex((row) => row.id === afterRowId)
  return getInsertPositions(rows, afterIndex === -1 ? rows.length : afterIndex + 1, rowIds)
}

/** Adds the rows that fit within the row limit, with their text cut to the length limits. */
export async function insertRows(
  scope: CommandScope,
  insertion: RowInsertion,
): Promise<InsertionResult> {
  const { transaction, now, generateId } = scope
  const { table, resetState } = await loadTableForWrite(scope, insertion.tableId)
  const storedRowCount = await countRows(transaction, table.id)
  const rows = insertion.rows
    .slice(0, Math.max(0, MAX_ROW_COUNT - storedRowCount))
    .map((row) => ({ ...row, id: row.id ?? generateId() }))
  const result = { addedCount: rows.length, rejectedCount: insertion.rows.length - rows.length }
  if (rows.length === 0) return result

  const positions = await planPositions(
    transaction,
    insertion,
    storedRowCount,
    rows.map((row) => row.id),
  )
  const addedRecords = rows.map((row) => {
    const values = {
      item: normalizeCellText('item', row.item),
      category: normalizeCellText('category', row.category),
      position: positions.get(row.id) ?? 0,
      checkedLocalTime: getCheckedLocalTime(row.checked, resetState),
    }
    return createRowRecord(row.id, values, now.timestamp)
  })
  const isRenumbered = positions.size > rows.length
  const storedRecords = isRenumbered
    ? await findRowRecords(transaction, table.id, [...positions.keys()])
    : []
  const movedRecords = storedRecords.map((row) =>
    updateRowRecord(row, { position: positions.get(row.id) }, now.timestamp),
  )
  await saveTable(transaction, table, [...movedRecords, ...addedRecords])
  return result
}
