import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import { PALETTE_COLORS, type PaletteColor } from '@/domain/palette'
import { cn } from '@/lib/cn'

/** Eight swatches, 42 pt apart, plus the screen's margins and the card's borders. */
const SINGLE_ROW_MIN_WIDTH = 372

interface ColorPickerProps {
  value: PaletteColor
  onChange: (color: PaletteColor) => void
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation()
  const { colors, palette } = useTheme()
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH
  return (
    <View
      role="radiogroup"
      aria-label={t('tables.form.color')}
      className={cn('flex-row justify-center px-2', !isSingleRow && 'flex-wrap')}
    >
      {PALETTE_COLORS.map((color) => (
        <Pressable
          key={color}
          role="radio"
          aria-label={t(`tables.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          className={cn(
            'h-11 items-center justify-center active:opacity-60',
            isSingleRow ? '-mx-px w-11 grow' : 'w-[24%]',
          )}
        >
          <View
            className="rounded-full border-2 p-0.5"
            style={{ borderColor: color === value ? palette[color].fill : colors.card }}
          >
            <View
              className="h-7 w-7 rounded-full"
              style={{ backgroundColor: palette[color].fill }}
            />
          </View>
        </Pressable>
      ))}
    </View>
  )
}
