import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 800

export interface SheetDragOptions {
  translateY: SharedValue<number>
  onDismiss: () => void
}

/** Tracks a downward drag, and calls `onDismiss` when it ends far or fast enough. */
export function useSheetDrag(
  { translateY, onDismiss }: SheetDragOptions,
  isEnabled = true,
): PanGesture {
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet'
      translateY.set(Math.max(0, event.translationY))
    },
    onDeactivate: (event) => {
      'worklet'
      const isPastThreshold =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY
      if (isPastThreshold && !event.canceled) scheduleOnRN(onDismiss)
      else translateY.set(withTiming(0, { duration: 150 }))
    },
  })
}
