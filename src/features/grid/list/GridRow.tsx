import type { ReactNode } from 'react'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useGridState } from '../state/useGrid'
import { RowCells } from './RowCells'

const SHIFT_MILLISECONDS = 150

/** A row of the list, which moves aside while another row is dragged past it. */
export function GridRow({ rowId }: { rowId: string }): ReactNode {
  const isMotionReduced = useReducedMotion()
  const { isDragActive, isDragged, translateY } = useGridState(({ drag }) => ({
    isDragActive: drag !== null,
    isDragged: drag?.frame.rowId === rowId,
    translateY: drag?.shiftedRowIds.includes(rowId) ? drag.shiftDistance : 0,
  }))
  // The drop reorders the list itself, so the shift ends without a transition.
  const isAnimated = isDragActive && !isMotionReduced
  return (
    <Animated.View
      style={{
        opacity: isDragged ? 0 : 1,
        transform: [{ translateY }],
        ...(isAnimated && {
          transitionProperty: 'transform',
          transitionDuration: SHIFT_MILLISECONDS,
        }),
      }}
    >
      <RowCells rowId={rowId} />
    </Animated.View>
  )
}
