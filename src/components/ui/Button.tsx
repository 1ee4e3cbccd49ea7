import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'

const getSurfaceClasses = cva('flex-row items-center justify-center gap-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-muted',
      tinted: 'bg-primary-tint',
      outline: 'border border-border bg-card',
      destructive: 'bg-destructive',
      text: '',
    },
    size: {
      large: 'min-h-[50px] rounded-[14px] px-4 py-2',
      small: 'min-h-[34px] rounded-full px-3.5 py-1',
    },
  },
  compoundVariants: [{ variant: 'text', className: 'min-h-0 px-0 py-0' }],
})

const VARIANT_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  tinted: 'primary',
  outline: 'primary',
  destructive: 'onPrimary',
  text: 'primary',
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_TONES
  size?: 'large' | 'small'
  icon?: LucideIcon
  isLoading?: boolean
  disabled?: boolean
  /** The spoken label, where `label` alone is ambiguous. */
  'aria-label'?: string
  maxFontSizeMultiplier?: number
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  'aria-label': spokenLabel = label,
  maxFontSizeMultiplier,
  className,
}: ButtonProps): ReactNode {
  const tone = VARIANT_TONES[variant]
  const isLarge = size === 'large'
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 min-w-11 justify-center active:opacity-70',
        disabled && 'opacity-40',
        className,
      )}
    >
      <View className={cn(getSurfaceClasses({ variant, size }))}>
        {isLoading && <Spinner tone={tone} />}
        {icon && !isLoading && <Icon icon={icon} tone={tone} size={isLarge ? 20 : 16} />}
        <Text
          variant={isLarge ? 'body' : 'label'}
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink text-center font-semibold"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
