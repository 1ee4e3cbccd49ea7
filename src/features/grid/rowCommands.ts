import { insertHistoryEntry } from '@/db/historyRepository'
import { findRowRecords, listRows } from '@/db/rowRepository'
import { getMovePositions } from '@/domain/positions'
import { isLive, type TextColumn } from '@/domain/row'
import { toSyncedTable, type CategoryColors } from '@/domain/table'
import { normalizeCellText } from '@/domain/text'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'
import { insertRows, type InsertionResult, type RowInsertion } from './insertRows'
import { writeChecks, writeRows } from './writeRows'

interface RowAddress {
  tableId: string
  rowId: string
}

export function addRows(
  context: CommandContext,
  insertion: RowInsertion,
): Promise<InsertionResult> {
  return runCommand(context, (scope) => insertRows(scope, insertion))
}

export function setRowsChecked(
  context: CommandContext,
  { tableId, rowIds, checked }: { tableId: string; rowIds: readonly string[]; checked: boolean },
): Promise<void> {
  return runCommand(context, async (scope) =>
    writeChecks(scope, await loadTableForWrite(scope, tableId), rowIds, checked),
  )
}

export function setCellText(
  context: CommandContext,
  { tableId, rowId, column, text }: RowAddress & { column: TextColumn; text: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table } = await loadTableForWrite(scope, tableId)
    await writeRows(scope, table, [rowId], () => ({ [column]: normalizeCellText(column, text) }))
  })
}

/** Moves a row to the index that `targetRowId` has in manual order. */
export function moveRow(
  context: CommandContext,
  { tableId, rowId, targetRowId }: RowAddress & { targetRowId: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    const rows = await listRows(scope.transaction, tableId, resetState)
    const positions = getMovePositions(rows, rowId, targetRowId)
    await writeRows(scope, table, [...positions.keys()], (row) => ({
      position: positions.get(row.id),
    }))
  })
}

/** Returns the id of the History entry, or null if the row was already deleted. */
export function deleteRow(
  context: CommandContext,
  { tableId, rowId }: RowAddress,
): Promise<string | null> {
  return runCommand(context, async (scope) => {
    const { table } = await loadTableForWrite(scope, tableId)
    const rows = (await findRowRecords(scope.transaction, tableId, [rowId])).filter(isLive)
    if (rows.length === 0) return null
    await writeRows(scope, table, [rowId], () => ({ deletedAt: scope.now.timestamp }))
    const id = scope.generateId()
    const snapshot = { kind: 'deleteRow', table: toSyncedTable(table), rows } as const
    await insertHistoryEntry(scope.transaction, { id, tableId, time: scope.now, snapshot })
    return id
  })
}

/**
 * Unchecks every row, or every row of `category`. Returns the id of the History entry, or null if
 * no such row was checked.
 */
export function clearChecks(
  context: CommandContext,
  { tableId, category }: { tableId: string; category?: string },
): Promise<string | null> {
  return runCommand(context, async (scope) => {
    const target = await loadTableForWrite(scope, tableId)
    const rowIds = (await listRows(scope.transaction, tableId, target.resetState))
      .filter((row) => row.checked && (category === undefined || row.category === category))
      .map((row) => row.id)
    if (rowIds.length === 0) return null
    await writeChecks(scope, target, rowIds, false)
    const id = scope.generateId()
    const snapshot = { kind: 'clearChecks', rowIds } as const
    await insertHistoryEntry(scope.transaction, { id, tableId, time: scope.now, snapshot })
    return id
  })
}

/** Renames `category` in all its rows. The filter follows, and a new name keeps the color. */
export function renameCategory(
  context: CommandContext,
  { tableId, category, name }: { tableId: string; category: string; name: string },
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    const rows = await listRows(scope.transaction, tableId, resetState)
    const newCategory = normalizeCellText('category', name)
    const categoryColors: CategoryColors = rows.some((row) => row.category === newCategory)
      ? table.categoryColors
      : table.categoryColors
          .filter(([key]) => key !== newCategory)
          .map(([key, color]) => [key === category ? newCategory : key, color])
    const filterCategory = table.filterCategory === category ? newCategory : table.filterCategory
    const rowIds = rows.filter((row) => row.category === category).map((row) => row.id)
    await writeRows(scope, { ...table, categoryColors, filterCategory }, rowIds, () => ({
      category: newCategory,
    }))
  })
}
