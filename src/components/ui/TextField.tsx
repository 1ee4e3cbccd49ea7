import { useState, type ComponentProps, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import { useTheme } from '@/design/ThemeProvider'
import { cn } from '@/lib/cn'
import { MAX_FONT_SCALE, Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string
  /** Leaves `label` to screen readers, for a field whose purpose the screen already shows. */
  isLabelHidden?: boolean
  error?: string
  leading?: ReactNode
  trailing?: ReactNode
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const hasError = error !== undefined
  useAnnouncement(error)

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text aria-hidden variant="sectionLabel" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={cn(
          'flex-row items-center rounded-xl bg-card',
          isFocused || hasError ? 'border-2 border-primary' : 'border border-border p-px',
          hasError && 'border-destructive',
        )}
      >
        {leading && <View className="pl-2.5">{leading}</View>}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          // The size has no line height, which would shift single-line input on iOS.
          className={cn(
            'min-h-11 min-w-0 flex-1 px-3 py-2.5 font-normal text-[16px] text-foreground',
            className,
          )}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...props}
        />
        {trailing}
      </View>
      {hasError && (
        <Text role="alert" tone="destructive" className="px-1 font-medium text-sm">
          {error}
        </Text>
      )}
    </View>
  )
}
