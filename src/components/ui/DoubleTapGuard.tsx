import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const DOUBLE_TAP_TIMEOUT_MS = 300

/** Covers its parent briefly after mounting, so that the second tap of a double tap hits nothing. */
export function DoubleTapGuard(): ReactNode {
  const progress = useSharedValue(0)
  const style = useAnimatedStyle(() => ({ display: progress.get() < 1 ? 'flex' : 'none' }))
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DOUBLE_TAP_TIMEOUT_MS, reduceMotion: ReduceMotion.Never }),
    )
  }, [progress])
  return <Animated.View style={[StyleSheet.absoluteFill, style]} />
}
