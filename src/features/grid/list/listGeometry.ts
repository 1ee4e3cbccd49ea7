import type { FlashListRef } from '@shopify/flash-list'
import type { RefObject } from 'react'
import type { RowFrame } from '../state/gridState'

/** The list's items are row ids. */
export type ListRef = RefObject<FlashListRef<string> | null>

function getFrameAtIndex({ current: list }: ListRef, index: number): RowFrame | null {
  const rowId = list?.props.data?.[index]
  const layout = list?.getLayout(index)
  return rowId && layout ? { rowId, top: layout.y, height: layout.height } : null
}

export function getRowFrame(listRef: ListRef, rowId: string): RowFrame | null {
  return getFrameAtIndex(listRef, listRef.current?.props.data?.indexOf(rowId) ?? -1)
}

export function getScrollOffset(listRef: ListRef): number {
  return listRef.current?.getAbsoluteLastScrollOffset() ?? 0
}

/** Returns the visible row at `viewportY`, or null if there is none. */
export function findFrameAtPointer(listRef: ListRef, viewportY: number): RowFrame | null {
  if (!listRef.current) return null
  const contentY = viewportY + getScrollOffset(listRef)
  const { startIndex, endIndex } = listRef.current.computeVisibleIndices()
  for (let index = startIndex; index <= endIndex; index++) {
    const frame = getFrameAtIndex(listRef, index)
    if (frame && contentY < frame.top + frame.height) return frame
  }
  return null
}

/** Scrolls the least distance that shows `frame`. If it cannot fit, its last line shows. */
export function scrollFrameIntoView(
  listRef: ListRef,
  frame: RowFrame,
  viewportHeight: number,
): void {
  if (viewportHeight <= 0) return
  const currentOffset = getScrollOffset(listRef)
  const minOffset = frame.top + frame.height - viewportHeight
  const offset = Math.max(minOffset, Math.min(currentOffset, frame.top))
  if (offset !== currentOffset) listRef.current?.scrollToOffset({ offset, animated: false })
}
