import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'

interface DayButtonProps {
  role: 'checkbox' | 'radio'
  text: string
  label: string
  isSelected: boolean
  /** Sets the width of the button's column. */
  className: string
  onPress: () => void
}

export function DayButton({
  role,
  text,
  label,
  isSelected,
  className,
  onPress,
}: DayButtonProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn('items-center py-0.5 active:opacity-60', className)}
    >
      <View
        className={cn(
          'size-[42px] items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'bg-background',
        )}
      >
        <Text
          isTabular
          tone={isSelected ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={1.6}
          className="font-semibold text-[15px]"
        >
          {text}
        </Text>
      </View>
    </Pressable>
  )
}
