import { showSnackbar } from '@/components/ui/snackbarStore'
import { MAX_CELL_LENGTHS } from '@/domain/limits'
import { POSITION_STEP } from '@/domain/positions'
import type { Row, TextColumn } from '@/domain/row'
import { isCellTooLong, normalizeCellText } from '@/domain/text'
import { i18n } from '@/i18n'
import { addRows, setCellText } from '../rowCommands'
import { showPendingEdit, type Grid } from '../state/grid'
import type { EditorState, GridView, PendingEdit } from '../state/gridState'
import { discardUnsavedText, keepUnsavedText, RowLimitError } from './unsavedTextStore'

export function reportShortenedText(column: TextColumn): void {
  showSnackbar({ message: i18n.t('grid.textShortened', { maxLength: MAX_CELL_LENGTHS[column] }) })
}

async function appendRow({ context, tableId }: Grid, row: Row): Promise<void> {
  const { addedCount } = await addRows(context, { tableId, rows: [row] })
  if (addedCount === 0) throw new RowLimitError(`Table "${tableId}" is at the row limit`)
}

/** A row that another device deleted during the edit gets a new id, since an edit never undeletes. */
function createAppendedRow(grid: Grid, editor: EditorState, view: GridView): Row {
  const lastPosition = view.sortedRows.reduce((last, row) => Math.max(last, row.position), 0)
  const id = editor.isDraftRow ? editor.row.id : grid.context.generateId()
  return { ...editor.row, id, position: lastPosition + POSITION_STEP }
}

/** Writes the editor's text if it changed. The editor stays open. */
export function commitCell(grid: Grid): void {
  const { context, tableId, store } = grid
  const { editor, view } = store.getState()
  if (!editor) return
  const { column } = editor
  const text = normalizeCellText(column, editor.text)
  if (isCellTooLong(column, editor.text)) reportShortenedText(column)
  if (text === editor.committedText) return

  const storedRow = view.rowsById.get(editor.row.id)
  const row = { ...(storedRow ?? createAppendedRow(grid, editor, view)), [column]: text }
  const isDraftRow = !storedRow && row.item === '' && row.category === ''
  store.setState({ editor: { ...editor, row, isDraftRow, committedText: text } })
  if (isDraftRow) return

  const cell = { tableId, rowId: row.id, column, text }
  const edit: PendingEdit = storedRow
    ? { rowChanges: [[row.id, { [column]: text }]] }
    : { addedRow: row }
  const saveText = (): Promise<void> =>
    storedRow ? setCellText(context, cell) : appendRow(grid, row)
  // A retry of this cell's earlier text would overwrite the new text.
  discardUnsavedText((write) => write.rowId === row.id && write.column === column)
  showPendingEdit(grid, edit, saveText()).catch((error: unknown) =>
    keepUnsavedText({ ...cell, saveText }, error),
  )
}
