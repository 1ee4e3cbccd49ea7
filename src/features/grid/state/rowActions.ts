import { getMovePositions } from '@/domain/positions'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { describeEntry } from '@/features/history/describeEntry'
import { showUndoSnackbar } from '@/features/history/showUndoSnackbar'
import { playLightHaptic, playSuccessHaptic } from '@/platform/haptics'
import { clearChecks, deleteRow, moveRow, setRowsChecked } from '../rowCommands'
import { shortenForMessage } from '../shortenForMessage'
import { showPendingEdit, updateGrid, type Grid } from './grid'
import type { PendingEdit } from './gridState'

const RECENT_CHECK_MILLISECONDS = 900

/** Rows checked in quick succession are hidden together, so the list never shifts between taps. */
function markRecentlyChecked(grid: Grid, rowId: string): void {
  const rowIds = [...grid.store.getState().recentlyCheckedRowIds, rowId]
  grid.store.setState({ recentlyCheckedRowIds: rowIds })
  setTimeout(() => {
    const isLatestCheck = grid.store.getState().recentlyCheckedRowIds === rowIds
    if (isLatestCheck) updateGrid(grid, { recentlyCheckedRowIds: [] })
  }, RECENT_CHECK_MILLISECONDS)
}

function createCheckEdit(rowIds: string[], checked: boolean): PendingEdit {
  return { rowChanges: rowIds.map((rowId) => [rowId, { checked }]) }
}

function setChecked(grid: Grid, rowIds: string[], checked: boolean): void {
  const write = setRowsChecked(grid.context, { tableId: grid.tableId, rowIds, checked })
  showPendingEdit(grid, createCheckEdit(rowIds, checked), write).catch(reportSaveFailure)

  const { checkedCount, totalCount } = grid.store.getState().view
  if (checked && checkedCount === totalCount) playSuccessHaptic()
  else playLightHaptic()
}

function findRowIds(grid: Grid, checked: boolean, category?: string): string[] {
  return grid.store
    .getState()
    .view.sortedRows.filter(
      (row) => row.checked === checked && (category === undefined || row.category === category),
    )
    .map((row) => row.id)
}

export function toggleRow(grid: Grid, rowId: string): void {
  const row = grid.store.getState().view.rowsById.get(rowId)
  if (!row) return
  if (!row.checked) markRecentlyChecked(grid, rowId)
  setChecked(grid, [rowId], !row.checked)
}

export function checkCategory(grid: Grid, category: string): void {
  setChecked(grid, findRowIds(grid, false, category), true)
}

/** Shows `edit`, then offers to undo the History entry that `write` returns. */
function showUndoableEdit(
  grid: Grid,
  edit: PendingEdit,
  write: Promise<string | null>,
  message: string,
): void {
  showPendingEdit(grid, edit, write).then((entryId) => {
    if (entryId) showUndoSnackbar(grid.context, message, [entryId])
  }, reportSaveFailure)
}

/** Unchecks every row, or every row of `category`. */
export function uncheckRows(grid: Grid, category?: string): void {
  const rowIds = findRowIds(grid, true, category)
  const write = clearChecks(grid.context, { tableId: grid.tableId, category })
  const message = describeEntry({ kind: 'clearChecks', rowCount: rowIds.length, rowText: '' })
  showUndoableEdit(grid, createCheckEdit(rowIds, false), write, message)
}

export function removeRow(grid: Grid, rowId: string): void {
  const row = grid.store.getState().view.rowsById.get(rowId)
  if (!row) return
  const rowText = shortenForMessage(row.item || row.category)
  const write = deleteRow(grid.context, { tableId: grid.tableId, rowId })
  const message = describeEntry({ kind: 'deleteRow', rowCount: 1, rowText })
  showUndoableEdit(grid, { removedRowId: rowId }, write, message)
}

/** Moves a row to the index of `targetRowId`. The table must be in manual order. */
export function reorderRow(grid: Grid, rowId: string, targetRowId: string): void {
  const positions = getMovePositions(grid.store.getState().view.sortedRows, rowId, targetRowId)
  const edit: PendingEdit = {
    rowChanges: [...positions].map(([id, position]) => [id, { position }]),
  }
  const write = moveRow(grid.context, { tableId: grid.tableId, rowId, targetRowId })
  showPendingEdit(grid, edit, write).catch(reportSaveFailure)
}

/** Moves a row past its visible neighbor, if it has one. */
export function reorderRowByStep(grid: Grid, rowId: string, step: 1 | -1): void {
  const { visibleRowIds } = grid.store.getState().view
  const targetRowId = visibleRowIds[visibleRowIds.indexOf(rowId) + step]
  if (targetRowId) reorderRow(grid, rowId, targetRowId)
}
