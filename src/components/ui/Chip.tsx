import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View, type PressableProps } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import type { PaletteColor } from '@/domain/palette'
import { cn } from '@/lib/cn'
import { Icon } from './Icon'
import { Text } from './Text'

interface ChipProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string
  count?: number
  /** The color of the dot before the label. */
  color?: PaletteColor
  icon?: LucideIcon
  /** Makes the chip a radio button. */
  isSelected?: boolean
}

export function Chip({ label, count, color, icon, isSelected, ...props }: ChipProps): ReactNode {
  const { t } = useTranslation()
  const { palette } = useTheme()
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      className="min-h-11 min-w-11 justify-center active:opacity-60"
      {...props}
    >
      <View
        className={cn(
          'min-h-[34px] max-w-64 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} tone="primary" size={15} />}
        {color && (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[color].fill }} />
        )}
        <Text
          variant="label"
          numberOfLines={1}
          className={cn('shrink', isSelected && 'text-background')}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="caption"
            isTabular
            className={cn('font-medium', isSelected && 'text-border')}
          >
            {t('common.number', { value: count })}
          </Text>
        )}
      </View>
    </Pressable>
  )
}
