import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon } from './Icon'
import { Text } from './Text'

interface OptionTileProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  /** Makes the tile a radio button. */
  isSelected?: boolean
  disabled?: boolean
}

/** One of several tiles that share a row equally. */
export function OptionTile({
  icon,
  label,
  onPress,
  isSelected,
  disabled,
}: OptionTileProps): ReactNode {
  const tone = isSelected ? 'primary' : 'default'
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-[68px] flex-1 items-center gap-1 rounded-[14px] border-2 py-2.5 active:opacity-60',
        isSelected ? 'border-primary bg-primary-tint' : 'border-background bg-background',
        disabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        // A third of the narrowest screen fits no larger word.
        maxFontSizeMultiplier={1.3}
        tone={tone}
        className={cn('text-center text-sm', isSelected ? 'font-semibold' : 'font-medium')}
      >
        {label}
      </Text>
    </Pressable>
  )
}
