import { getStringAsync } from 'expo-clipboard'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { MAX_CELL_LENGTHS } from '@/domain/limits'
import { parseRows } from '@/domain/parseRows'
import { truncateText } from '@/domain/text'
import { i18n } from '@/i18n'
import type { Grid } from '../state/grid'
import { reportShortenedText } from './commitCell'
import { moveEditor, reportFullTable, stopEditing, switchColumn } from './editorActions'
import { classifyTextChange, type TextChange } from './textChange'

/** Text may exceed its limit by this much until it is committed, so that an IME can compose. */
const COMPOSITION_MARGIN_LENGTH = 40

export function setEditorText({ store }: Grid, text: string): void {
  const { editor } = store.getState()
  if (!editor) return
  const maxLength = MAX_CELL_LENGTHS[editor.column]
  const isOversized = truncateText(text, maxLength + COMPOSITION_MARGIN_LENGTH) !== text
  if (isOversized) reportShortenedText(editor.column)
  store.setState({
    editor: { ...editor, text: isOversized ? truncateText(text, maxLength) : text },
  })
}

/** Asks to confirm the rows in `text`. The edited cell keeps its own text. */
function requestPaste(grid: Grid, text: string): void {
  const { editor, view } = grid.store.getState()
  const rows = parseRows(text).map((row) => ({
    ...row,
    category: row.category || (view.filterCategory ?? ''),
  }))
  if (rows.length === 0) return showSnackbar({ message: i18n.t('grid.nothingToPaste') })
  stopEditing(grid)
  if (reportFullTable(grid)) return
  grid.store.setState({ pendingPaste: { rows, afterRowId: editor?.row.id } })
}

export function applyTextChange(grid: Grid, change: TextChange): void {
  switch (change.kind) {
    case 'type':
      return setEditorText(grid, change.text)
    case 'paste':
      return requestPaste(grid, change.text)
    case 'return':
      setEditorText(grid, change.text)
      return moveEditor(grid, 1)
    case 'tab':
      return switchColumn(grid)
  }
}

/** Appends one line to the edited cell. Any other text becomes rows. */
export function pasteFromClipboard(grid: Grid): void {
  getStringAsync().then(
    (text) => {
      const { editor } = grid.store.getState()
      if (!editor || text.trim() === '') return requestPaste(grid, text)
      applyTextChange(grid, classifyTextChange(editor.text, editor.text + text, []))
    },
    () => showSnackbar({ message: i18n.t('grid.clipboardFailed') }),
  )
}
