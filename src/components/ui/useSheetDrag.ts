import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 800

interface SheetDrag {
  gesture: PanGesture
  dragDistance: SharedValue<number>
}

/** Tracks a downward drag, and calls `onDismiss` when it ends far or fast enough. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const dragDistance = useSharedValue(0)
  const gesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      'worklet'
      dragDistance.set(Math.max(0, event.translationY))
    },
    onDeactivate: (event) => {
      'worklet'
      const isPastThreshold =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY
      if (isPastThreshold && !event.canceled) scheduleOnRN(onDismiss)
      else dragDistance.set(withTiming(0, { duration: 150 }))
    },
  })
  return { gesture, dragDistance }
}
