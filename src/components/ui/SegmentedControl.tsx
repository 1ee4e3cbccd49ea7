import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useIsLargeText } from '@/design/layout'
import { cn } from '@/lib/cn'
import { Text } from './Text'

interface SegmentedControlProps<Value extends string> {
  /** The spoken label of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const widthClassName = useIsLargeText() ? 'min-w-[49%]' : 'min-w-[24%]'
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cn('min-h-11 grow p-[3px] active:opacity-60', widthClassName)}
          >
            <View
              className={cn(
                'min-h-[38px] items-center justify-center rounded-[9px] p-1',
                isSelected && 'bg-selected-segment',
              )}
            >
              <Text
                variant="label"
                className={isSelected ? 'font-semibold' : 'text-muted-foreground'}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
