import type { ReactNode } from 'react'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** A spacer as high as what covers the bottom of the window: the keyboard or the system bar. */
export function BottomInset(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  // The library reports the height as a translation, which is negative while the keyboard is open.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation()
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardTranslation.get()) }))
  return <Animated.View style={[{ pointerEvents: 'none' }, style]} />
}
