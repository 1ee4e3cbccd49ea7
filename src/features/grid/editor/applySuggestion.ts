import { showSnackbar } from '@/components/ui/snackbarStore'
import type { SuggestionAction } from '@/features/suggestions/suggestionQueries'
import { i18n } from '@/i18n'
import { shortenForMessage } from '../shortenForMessage'
import type { Grid } from '../state/grid'
import { toggleRow } from '../state/rowActions'
import { moveEditor, switchColumn } from './editorActions'
import { setEditorText } from './inputActions'

/** Unchecks the existing row, and drops the text that would have duplicated it. */
function uncheckExistingRow(grid: Grid, rowId: string, committedText: string): void {
  const row = grid.store.getState().view.rowsById.get(rowId)
  if (!row?.checked) return
  toggleRow(grid, rowId)
  setEditorText(grid, committedText)
  showSnackbar({ message: i18n.t('grid.uncheckedRow', { text: shortenForMessage(row.item) }) })
}

/** A filled cell is complete, so the editor moves on to the row's empty item or to the next row. */
export function applySuggestion(grid: Grid, action: SuggestionAction): void {
  const { editor } = grid.store.getState()
  if (!editor) return
  if (action.kind === 'uncheck') return uncheckExistingRow(grid, action.rowId, editor.committedText)

  const { column, row } = editor
  setEditorText(grid, action.text)
  if (column === 'item' && row.category === '') {
    switchColumn(grid)
    setEditorText(grid, action.category)
    switchColumn(grid)
  }
  if (column === 'category' && row.item === '') switchColumn(grid)
  else moveEditor(grid, 1)
}
