import { useCallback, useLayoutEffect } from 'react'
import { shallow } from 'zustand/vanilla/shallow'
import { useGrid, useGridState } from '../state/useGrid'
import { getRowFrame, type ListRef } from './listGeometry'

/** Keeps `editorFrame` on the edited row. The list calls the result after each layout. */
export function useEditorFrame(listRef: ListRef): () => void {
  const { store } = useGrid()
  const editedRowId = useGridState((state) => state.editor?.row.id)

  const updateEditorFrame = useCallback(() => {
    const { editor, editorFrame } = store.getState()
    // Until a new row has a layout, the input stays where it was, and so keeps its focus.
    const frame = editor && (getRowFrame(listRef, editor.row.id) ?? editorFrame)
    if (!shallow(frame, editorFrame)) store.setState({ editorFrame: frame })
  }, [store, listRef])

  useLayoutEffect(updateEditorFrame, [updateEditorFrame, editedRowId])
  return updateEditorFrame
}
