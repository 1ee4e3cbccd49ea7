import { useEffect } from 'react'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useGrid, useGridState } from '../state/useGrid'
import { HANDLE_WIDTH } from './columnClasses'
import { endDrag, scrollAtEdge, startDrag, updateDragTarget } from './dragActions'
import type { ListRef } from './listGeometry'

interface DragToReorder {
  gesture: PanGesture
  /** The pointer's distance from the top of the list's viewport. */
  pointerY: SharedValue<number>
}

/** One gesture covers the column of handles, so a drag continues when its row is recycled. */
export function useDragToReorder(listRef: ListRef, isEnabled: boolean): DragToReorder {
  const grid = useGrid()
  const isDragging = useGridState((state) => state.drag !== null)
  const pointerY = useSharedValue(0)

  // A resting pointer sends no events, so the edge scroll and the target follow animation frames.
  useEffect(() => {
    if (!isDragging) return
    let frameId = requestAnimationFrame(function handleFrame() {
      const currentY = pointerY.get()
      scrollAtEdge(grid, listRef, currentY)
      updateDragTarget(grid, listRef, currentY)
      frameId = requestAnimationFrame(handleFrame)
    })
    return () => cancelAnimationFrame(frameId)
  }, [isDragging, grid, listRef, pointerY])

  function handleStart(touchDownY: number): void {
    startDrag(grid, listRef, touchDownY)
  }

  function handleEnd(releaseY: number, isDropped: boolean): void {
    updateDragTarget(grid, listRef, releaseY)
    endDrag(grid, isDropped)
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    // Less than the distance at which the native scroll view takes the touch.
    activeOffsetY: [-3, 3],
    failOffsetX: [-12, 12],
    hitSlop: { right: 0, width: HANDLE_WIDTH },
    onBegin: (event) => {
      'worklet'
      pointerY.set(event.y)
    },
    onActivate: () => {
      'worklet'
      scheduleOnRN(handleStart, pointerY.get())
    },
    onUpdate: (event) => {
      'worklet'
      pointerY.set(event.y)
    },
    onDeactivate: (event) => {
      'worklet'
      scheduleOnRN(handleEnd, pointerY.get(), !event.canceled)
    },
  })

  return { gesture, pointerY }
}
