import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { updateTable, type TableChanges } from '@/features/tables/tableCommands'
import { stopEditing } from '../editor/editorActions'
import { showPendingEdit, updateGrid, type Grid } from './grid'
import type { GridState } from './gridState'

/** Changes the sort order, the filter or the visibility of checked rows. */
export function changeView(grid: Grid, tableChanges: TableChanges): void {
  stopEditing(grid)
  grid.store.setState({ markedRowId: null })
  const write = updateTable(grid.context, grid.tableId, tableChanges)
  showPendingEdit(grid, { tableChanges }, write).catch(reportSaveFailure)
}

/** Marks a search result, and clears a filter that would hide it. */
export function markRow(grid: Grid, rowId: string): void {
  const { rowsById, filterCategory } = grid.store.getState().view
  const row = rowsById.get(rowId)
  if (!row) return
  if (filterCategory !== null && filterCategory !== row.category)
    changeView(grid, { filterCategory: null })
  updateGrid(grid, { markedRowId: rowId })
}

export function openSheet(grid: Grid, sheet: GridState['sheet']): void {
  stopEditing(grid)
  grid.store.setState({ sheet })
}
