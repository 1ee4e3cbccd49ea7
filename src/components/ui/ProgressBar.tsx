import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'

interface ProgressBarProps {
  value: number
  maxValue: number
  /** The spoken label. */
  label: string
  color?: PaletteColor
}

export function ProgressBar({
  value,
  maxValue,
  label,
  color = 'blue',
}: ProgressBarProps): ReactNode {
  const { fill } = useTheme().palette[color]
  const percentage = maxValue === 0 ? 0 : (100 * value) / maxValue
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: 200 }),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-muted"
    >
      <Animated.View style={[{ borderRadius: 3, backgroundColor: fill }, widthStyle]} />
    </View>
  )
}
