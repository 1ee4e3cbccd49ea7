import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import { CellEditor } from '../editor/CellEditor'
import { useGridState } from '../state/useGrid'
import type { ListRef } from './listGeometry'
import { SwipedRow } from './SwipedRow'

interface ListOverlaysProps {
  listRef: ListRef
  swipeTranslateX: SharedValue<number>
}

/** What is drawn over the rows and scrolls with them. */
export function ListOverlays({ listRef, swipeTranslateX }: ListOverlaysProps): ReactNode {
  const { editor, editorFrame, swipeFrame } = useGridState((state) => ({
    editor: state.editor,
    editorFrame: state.editorFrame,
    swipeFrame: state.swipeFrame,
  }))
  return (
    <>
      {swipeFrame && <SwipedRow frame={swipeFrame} translateX={swipeTranslateX} />}
      {editor && editorFrame && (
        <CellEditor editor={editor} frame={editorFrame} listRef={listRef} />
      )}
    </>
  )
}
