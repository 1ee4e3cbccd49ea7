import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { cn } from '@/lib/cn'
import { Checkbox } from './Checkbox'
import { TableGlyph } from './TableIcon'

const ROWS = [
  { tagColor: 'green', lineWidth: 70 },
  { tagColor: 'amber', lineWidth: 52 },
  { tagColor: 'purple', lineWidth: 80 },
] as const

const TILES = [
  { icon: 'cart', color: 'green' },
  { icon: 'bag-suitcase', color: 'purple' },
  { icon: 'wrench', color: 'orange' },
] as const

const BAR_PERCENTAGES = [45, 70, 100, 60, 100, 100] as const

interface RowsSceneProps {
  checkedCount: number
  color?: PaletteColor
  highlightedIndex?: number
}

export function RowsScene({ checkedCount, color, highlightedIndex }: RowsSceneProps): ReactNode {
  const { palette } = useTheme()
  return ROWS.map(({ tagColor, lineWidth }, index) => (
    <View
      key={tagColor}
      className={cn(
        'flex-1 flex-row items-center gap-3 border-border px-3.5',
        index > 0 && 'border-t',
      )}
    >
      <Checkbox isChecked={index < checkedCount} color={color} />
      <View className="h-4 w-10 rounded-md" style={{ backgroundColor: palette[tagColor].tint }} />
      <View
        className={
          index === highlightedIndex ? 'h-4 rounded-md bg-highlight' : 'h-2 rounded-full bg-muted'
        }
        style={{ width: lineWidth }}
      />
    </View>
  ))
}

export function TemplatesScene(): ReactNode {
  const { palette } = useTheme()
  return (
    <View className="flex-1 flex-row gap-2.5 p-4">
      {TILES.map(({ icon, color }) => (
        <View key={icon} className="flex-1 gap-2">
          <View
            className="flex-1 items-center justify-center rounded-xl"
            style={{ backgroundColor: palette[color].tint }}
          >
            <TableGlyph icon={icon} color={palette[color].fill} size={26} />
          </View>
          <View className="h-2 rounded-full bg-muted" />
          <View className="h-2 w-8 rounded-full bg-muted" />
        </View>
      ))}
    </View>
  )
}

export function ChartScene(): ReactNode {
  const { fill } = useTheme().palette.orange
  return (
    <View className="flex-1 flex-row gap-2.5 p-5">
      {BAR_PERCENTAGES.map((percentage, index) => (
        <View key={index} className="flex-1 justify-end rounded-md bg-background">
          <View
            className={cn('rounded-md', percentage < 100 && 'opacity-40')}
            style={{ height: `${percentage}%`, backgroundColor: fill }}
          />
        </View>
      ))}
    </View>
  )
}
