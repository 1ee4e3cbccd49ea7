import { useEffect, useRef, useState } from 'react'
import type { TextInputProps } from 'react-native'
import type { EditorState } from '../state/gridState'
import { useGrid } from '../state/useGrid'
import { applyTextChange } from './inputActions'
import { classifyTextChange, getTextTypedAhead, type TextSelection } from './textChange'

/** How long after a render the native input may still hold the previous cell's text. */
const NATIVE_UPDATE_MILLISECONDS = 100

type CellInputProps = Pick<
  TextInputProps,
  'value' | 'selection' | 'onChangeText' | 'onSelectionChange' | 'onSubmitEditing'
>

/** Connects the grid's one text input to whichever cell `editor` is on. */
export function useCellInput(editor: EditorState): CellInputProps {
  const grid = useGrid()
  const cellKey = `${editor.row.id}/${editor.column}`
  const [settledCellKey, setSettledCellKey] = useState<string>()
  const selectionsRef = useRef<TextSelection[]>([])
  const staleTextRef = useRef<string>(null)

  useEffect(() => {
    selectionsRef.current = []
    const timeout = setTimeout(() => {
      staleTextRef.current = null
      setSettledCellKey(cellKey)
    }, NATIVE_UPDATE_MILLISECONDS)
    return () => clearTimeout(timeout)
  }, [cellKey])

  // Events can outpace renders, so they read the store and not `editor`.
  const getCellText = (): string => grid.store.getState().editor?.text ?? ''

  function handleChangeText(nativeText: string): void {
    const cellText = getCellText()
    const staleText = staleTextRef.current
    const typedAhead =
      staleText === null ? null : getTextTypedAhead(staleText, cellText, nativeText)
    const text = typedAhead === null ? nativeText : cellText + typedAhead
    const change = classifyTextChange(cellText, text, selectionsRef.current)
    const isLeavingCell = change.kind === 'return' || change.kind === 'tab'
    staleTextRef.current = isLeavingCell || typedAhead !== null ? nativeText : null
    setSettledCellKey(cellKey)
    applyTextChange(grid, change)
  }

  return {
    value: editor.text,
    // The caret starts at the end of each cell, and is the user's from then on.
    selection:
      settledCellKey === cellKey
        ? undefined
        : { start: editor.text.length, end: editor.text.length },
    onChangeText: handleChangeText,
    onSelectionChange: ({ nativeEvent }) => {
      selectionsRef.current = [nativeEvent.selection, ...selectionsRef.current.slice(0, 1)]
    },
    onSubmitEditing: () => {
      staleTextRef.current ??= getCellText()
      applyTextChange(grid, { kind: 'return' })
    },
  }
}
