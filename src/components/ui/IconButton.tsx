import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { Pressable, View, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import { Icon } from './Icon'
import type { Tone } from './Text'

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: LucideIcon
  /** The spoken label. */
  label: string
  tone?: Tone
  iconSize?: number
  variant?: 'plain' | 'filled'
  className?: string
}

export function IconButton({
  icon,
  label,
  tone,
  iconSize = 22,
  variant = 'plain',
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full active:bg-muted',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      {variant === 'filled' ? (
        <View className="h-8 w-8 items-center justify-center rounded-full bg-muted">
          <Icon icon={icon} tone={tone} size={18} />
        </View>
      ) : (
        <Icon icon={icon} tone={tone} size={iconSize} />
      )}
    </Pressable>
  )
}
