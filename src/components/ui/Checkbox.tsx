import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'

function SpringEntrance({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.6)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  useEffect(() => {
    scale.set(withSpring(1, { duration: 250, dampingRatio: 0.5 }))
  }, [scale])
  return <Animated.View style={style}>{children}</Animated.View>
}

interface CheckboxProps {
  isChecked: boolean
  color?: PaletteColor
  size?: number
  /** Set only for the row that the user just checked, so that a recycled cell does not animate. */
  isAnimated?: boolean
}

/** The round mark alone. The pressable around it has the role, the label and the state. */
export function Checkbox({
  isChecked,
  color = 'blue',
  size = 24,
  isAnimated = false,
}: CheckboxProps): ReactNode {
  const { colors, palette } = useTheme()
  const circleStyle = { width: size, height: size, borderRadius: size / 2 }
  if (!isChecked)
    return <View style={[circleStyle, { borderWidth: 2, borderColor: colors.control }]} />

  // Two borders of a rotated box draw the check, which costs less than an SVG in every row.
  const mark = (
    <View style={[circleStyle, { backgroundColor: palette[color].fill }]}>
      <View
        style={{
          position: 'absolute',
          top: size * 0.31,
          left: size * 0.26,
          width: size * 0.48,
          height: size * 0.28,
          borderLeftWidth: size / 12,
          borderBottomWidth: size / 12,
          borderRadius: 1,
          borderColor: colors.primaryForeground,
          transform: [{ rotate: '-45deg' }],
        }}
      />
    </View>
  )
  return isAnimated ? <SpringEntrance>{mark}</SpringEntrance> : mark
}
