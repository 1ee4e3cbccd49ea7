import { playLightHaptic } from '@/platform/haptics'
import type { Grid } from '../state/grid'
import { reorderRow } from '../state/rowActions'
import { findFrameAtPointer, getScrollOffset, type ListRef } from './listGeometry'

const EDGE_HEIGHT = 64
const MAX_SCROLL_PER_FRAME = 16

export function startDrag({ store }: Grid, listRef: ListRef, pointerY: number): void {
  const frame = findFrameAtPointer(listRef, pointerY)
  if (!frame) return
  const pointerOffset = pointerY + getScrollOffset(listRef) - frame.top
  store.setState({
    drag: {
      frame,
      touchDownY: pointerY,
      pointerOffset,
      targetRowId: frame.rowId,
      shiftedRowIds: [],
      shiftDistance: 0,
    },
  })
  playLightHaptic()
}

/** Opens the gap at the row under the pointer, or at the last row if the pointer is below it. */
export function updateDragTarget({ store }: Grid, listRef: ListRef, pointerY: number): void {
  const { drag, view, viewportHeight } = store.getState()
  const rowIds = view.visibleRowIds
  const targetRowId =
    findFrameAtPointer(listRef, Math.min(pointerY, viewportHeight - 1))?.rowId ?? rowIds.at(-1)
  if (!drag || !targetRowId || targetRowId === drag.targetRowId) return

  const sourceIndex = rowIds.indexOf(drag.frame.rowId)
  const targetIndex = rowIds.indexOf(targetRowId)
  const isDownward = targetIndex > sourceIndex
  const shiftedRowIds = isDownward
    ? rowIds.slice(sourceIndex + 1, targetIndex + 1)
    : rowIds.slice(targetIndex, sourceIndex)
  const shiftDistance = isDownward ? -drag.frame.height : drag.frame.height
  store.setState({ drag: { ...drag, targetRowId, shiftedRowIds, shiftDistance } })
}

/** Scrolls one frame's distance, which grows as the pointer nears the top or bottom edge. */
export function scrollAtEdge({ store }: Grid, listRef: ListRef, pointerY: number): void {
  const { drag, viewportHeight } = store.getState()
  const depth =
    Math.min(0, pointerY - EDGE_HEIGHT) + Math.max(0, pointerY - (viewportHeight - EDGE_HEIGHT))
  // A row that is lifted near an edge scrolls the list only once it moves toward that edge.
  if (!drag || depth * (pointerY - drag.touchDownY) <= 0) return
  const distance = MAX_SCROLL_PER_FRAME * Math.max(-1, Math.min(1, depth / EDGE_HEIGHT))
  listRef.current?.scrollToOffset({
    offset: Math.max(0, getScrollOffset(listRef) + distance),
    animated: false,
  })
}

export function endDrag(grid: Grid, isDropped: boolean): void {
  const { drag } = grid.store.getState()
  grid.store.setState({ drag: null })
  if (drag && isDropped) reorderRow(grid, drag.frame.rowId, drag.targetRowId)
}
