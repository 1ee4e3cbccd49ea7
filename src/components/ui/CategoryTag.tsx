import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { cn } from '@/lib/cn'
import { Text } from './Text'

/** Above this scale, common words break inside the category column. */
export const MAX_CATEGORY_FONT_SCALE = 1.4

interface CategoryTagProps {
  /** The category: a string, or text with a highlighted match. */
  label: ReactNode
  color: PaletteColor
  isMultiline?: boolean
  className?: string
}

export function CategoryTag({ label, color, isMultiline, className }: CategoryTagProps): ReactNode {
  const { text, tint } = useTheme().palette[color]
  return (
    <View
      className={cn('max-w-full self-start rounded-[7px] px-2 py-[3px]', className)}
      style={{ backgroundColor: tint }}
    >
      <Text
        numberOfLines={isMultiline ? undefined : 1}
        maxFontSizeMultiplier={MAX_CATEGORY_FONT_SCALE}
        className="font-medium text-sm"
        style={{ color: text }}
      >
        {label}
      </Text>
    </View>
  )
}
