import type { ReactNode } from 'react'
import Svg, { Circle } from 'react-native-svg'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import type { Progress } from '@/domain/table'
import { Checkbox } from './Checkbox'

const STROKE_WIDTH = 4

interface ProgressRingProps extends Progress {
  color: PaletteColor
  size?: number
}

/** Decorates a count that is also shown as text. A complete ring becomes a check. */
export function ProgressRing({
  checkedCount,
  totalCount,
  color,
  size = 28,
}: ProgressRingProps): ReactNode {
  const { colors, palette } = useTheme()
  if (totalCount > 0 && checkedCount === totalCount)
    return <Checkbox isChecked color={color} size={size} />

  const center = size / 2
  const radius = center - STROKE_WIDTH / 2
  const circumference = 2 * Math.PI * radius
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH }
  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle {...circleProps} stroke={colors.muted} />
      {checkedCount > 0 && (
        <Circle
          {...circleProps}
          stroke={palette[color].fill}
          strokeLinecap="round"
          strokeDasharray={[(circumference * checkedCount) / totalCount, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  )
}
