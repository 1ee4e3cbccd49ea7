import { useEffect, useRef, useState } from 'react'
import { Platform, type TextInputProps } from 'react-native'
import type { EditorState } from '../state/gridState'
import { useGrid } from '../state/useGrid'
import { moveEditor } from './editorActions'
import { applyTextChange } from './inputActions'
import { classifyTextChange, rebaseStaleChange, type TextSelection } from './textChange'

/** How long after a render the native input may still hold the previous cell's text. */
const NATIVE_UPDATE_MILLISECONDS = 100

// Android would submit twice for a hardware Enter key: on its press and on its release.
const SUBMIT_BEHAVIOR = Platform.OS === 'android' ? 'newline' : 'submit'

function getCellKey({ row, column }: EditorState): string {
  return `${row.id}/${column}`
}

/** Connects the grid's one text input to whichever cell `editor` is on. */
export function useCellInput(editor: EditorState): TextInputProps {
  const grid = useGrid()
  const { text } = editor
  const cellKey = getCellKey(editor)
  const [settledCellKey, setSettledCellKey] = useState<string>()
  const selectionsRef = useRef<TextSelection[]>([])
  /** The text that the native input last held, and the cell that this text belongs to. */
  const nativeStateRef = useRef({ cellKey, text })

  useEffect(() => {
    selectionsRef.current = []
  }, [cellKey])

  useEffect(() => {
    const timeout = setTimeout(() => {
      nativeStateRef.current = { cellKey, text }
      setSettledCellKey(cellKey)
    }, NATIVE_UPDATE_MILLISECONDS)
    return () => clearTimeout(timeout)
  }, [cellKey, text])

  function handleChangeText(nativeText: string): void {
    // Events can outpace renders, so this reads the store and not `editor`.
    const cell = grid.store.getState().editor
    if (!cell) return
    const previous = nativeStateRef.current
    const hasMoved = previous.cellKey !== getCellKey(cell)
    const rebasedText = hasMoved ? rebaseStaleChange(previous.text, cell.text, nativeText) : null
    nativeStateRef.current = {
      cellKey: rebasedText === null ? getCellKey(cell) : previous.cellKey,
      text: nativeText,
    }
    setSettledCellKey(getCellKey(cell))
    applyTextChange(
      grid,
      classifyTextChange(cell.text, rebasedText ?? nativeText, selectionsRef.current),
    )
  }

  return {
    value: text,
    // The caret starts at the end of each cell, and is the user's from then on.
    selection: settledCellKey === cellKey ? undefined : { start: text.length, end: text.length },
    submitBehavior: SUBMIT_BEHAVIOR,
    onChangeText: handleChangeText,
    onSelectionChange: ({ nativeEvent }) => {
      selectionsRef.current = [nativeEvent.selection, ...selectionsRef.current.slice(0, 1)]
    },
    onSubmitEditing: () => moveEditor(grid, 1),
  }
}
