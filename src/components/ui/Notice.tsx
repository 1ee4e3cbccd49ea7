import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import { Button, type ButtonProps } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const VARIANTS = {
  info: { icon: Info, tone: 'primary', className: 'bg-primary-tint' },
  warning: { icon: CircleAlert, tone: 'accent', className: 'bg-accent-tint' },
  error: { icon: CircleAlert, tone: 'destructive', className: 'bg-destructive-tint' },
} as const

interface NoticeProps {
  message: string
  title?: string
  variant?: keyof typeof VARIANTS
  actions?: ButtonProps[]
  className?: string
}

export function Notice({
  message,
  title,
  variant = 'info',
  actions = [],
  className,
}: NoticeProps): ReactNode {
  const { icon, tone, className: variantClassName } = VARIANTS[variant]
  const isAlert = variant !== 'info'
  useAnnouncement(isAlert ? (title ?? message) : undefined)

  return (
    <View className={cn('flex-row gap-2.5 rounded-[14px] p-3', variantClassName, className)}>
      <Icon icon={icon} tone={tone} />
      <View className="flex-1">
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title !== undefined && (
            <Text variant="label" className="font-semibold">
              {title}
            </Text>
          )}
          <Text variant="label" className="font-normal">
            {message}
          </Text>
        </View>
        {actions.length > 0 && (
          <View className="-mb-2.5 flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="text"
                size="small"
                className="items-start"
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  )
}
