import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { removeRow } from '../state/rowActions'
import { useGrid } from '../state/useGrid'
import { findFrameAtPointer, type ListRef } from './listGeometry'

export const DELETE_DISTANCE = 100

/** Android's back gesture starts within this distance of the screen's edge. */
const SYSTEM_GESTURE_WIDTH = 32

interface SwipeToDelete {
  gesture: PanGesture
  translateX: SharedValue<number>
}

/** One gesture serves the whole list, so that a recycled row has no handler to update. */
export function useSwipeToDelete(listRef: ListRef, isEnabled: boolean): SwipeToDelete {
  const grid = useGrid()
  const translateX = useSharedValue(0)
  const touchDownY = useSharedValue(0)

  function startSwipe(viewportY: number): void {
    grid.store.setState({ swipeFrame: findFrameAtPointer(listRef, viewportY) })
  }

  function endSwipe(isDeleted: boolean): void {
    const { swipeFrame } = grid.store.getState()
    grid.store.setState({ swipeFrame: null })
    if (swipeFrame && isDeleted) removeRow(grid, swipeFrame.rowId)
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: -12,
    failOffsetX: 12,
    failOffsetY: [-12, 12],
    hitSlop: { right: -SYSTEM_GESTURE_WIDTH },
    onBegin: (event) => {
      'worklet'
      touchDownY.set(event.y)
    },
    onActivate: () => {
      'worklet'
      translateX.set(0)
      scheduleOnRN(startSwipe, touchDownY.get())
    },
    onUpdate: (event) => {
      'worklet'
      translateX.set(Math.min(0, event.translationX))
    },
    onDeactivate: (event) => {
      'worklet'
      if (!event.canceled && event.translationX <= -DELETE_DISTANCE) {
        scheduleOnRN(endSwipe, true)
        return
      }
      translateX.set(
        withTiming(0, { duration: 150 }, (isFinished) => {
          if (isFinished) scheduleOnRN(endSwipe, false)
        }),
      )
    },
  })

  return { gesture, translateX }
}
