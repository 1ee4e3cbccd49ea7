import { showSnackbar } from '@/components/ui/snackbarStore'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { Row, TextColumn } from '@/domain/row'
import { i18n } from '@/i18n'
import { updateGrid, type Grid } from '../state/grid'
import { removeRow } from '../state/rowActions'
import { commitCell } from './commitCell'

function openEditor(grid: Grid, row: Row, column: TextColumn, isDraftRow: boolean): void {
  const text = row[column]
  updateGrid(grid, {
    editor: { row, isDraftRow, column, text, committedText: text },
    markedRowId: null,
  })
}

export function stopEditing(grid: Grid): void {
  if (!grid.store.getState().editor) return
  commitCell(grid)
  updateGrid(grid, { editor: null })
}

export function editCell(grid: Grid, rowId: string, column: TextColumn): void {
  commitCell(grid)
  const { editor, view } = grid.store.getState()
  const storedRow = view.rowsById.get(rowId)
  if (storedRow) openEditor(grid, storedRow, column, false)
  else if (editor) openEditor(grid, editor.row, column, editor.isDraftRow)
}

/** Tells the user if the table is at the row limit, and returns whether it is. */
export function reportFullTable({ store }: Grid): boolean {
  const isFull = store.getState().view.totalCount >= MAX_ROW_COUNT
  if (isFull) showSnackbar({ message: i18n.t('common.rowLimitReached') })
  return isFull
}

/** Opens an empty row after the last one. It is stored only once it has text. */
export function editDraftRow(grid: Grid, column: TextColumn = 'item'): void {
  commitCell(grid)
  if (reportFullTable(grid)) return stopEditing(grid)
  const { filterCategory } = grid.store.getState().view
  const row = {
    id: grid.context.generateId(),
    position: 0,
    checked: false,
    category: filterCategory ?? '',
    item: '',
  }
  openEditor(grid, row, column, true)
}

/** Moves the editor to the same column of the previous or next row. */
export function moveEditor(grid: Grid, step: 1 | -1): void {
  commitCell(grid)
  const { editor, view } = grid.store.getState()
  if (!editor) return
  const targetRowId = view.visibleRowIds[view.visibleRowIds.indexOf(editor.row.id) + step]
  if (targetRowId) editCell(grid, targetRowId, editor.column)
  else if (step === 1 && editor.isDraftRow) stopEditing(grid)
  else if (step === 1) editDraftRow(grid, editor.column)
}

export function switchColumn(grid: Grid): void {
  const { editor } = grid.store.getState()
  if (editor) editCell(grid, editor.row.id, editor.column === 'item' ? 'category' : 'item')
}

/** Deletes the edited row and continues in a neighboring one. Undo restores the typed text too. */
export function removeEditedRow(grid: Grid): void {
  commitCell(grid)
  const { editor, view } = grid.store.getState()
  if (!editor) return
  const index = view.visibleRowIds.indexOf(editor.row.id)
  const neighborRowId = view.visibleRowIds[index + 1] ?? view.visibleRowIds[index - 1]
  if (neighborRowId) editCell(grid, neighborRowId, editor.column)
  else stopEditing(grid)
  removeRow(grid, editor.row.id)
}
