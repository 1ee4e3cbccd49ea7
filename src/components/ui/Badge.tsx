import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

const getBadgeClasses = cva(
  'max-w-full shrink flex-row items-center gap-1 self-start rounded-xl px-2 py-[3px]',
  {
    variants: { tone: { accent: 'bg-accent-tint', primary: 'bg-primary-tint', muted: 'bg-muted' } },
  },
)

interface BadgeProps {
  label: string
  icon?: LucideIcon
  tone?: 'accent' | 'primary' | 'muted'
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactNode {
  return (
    <View className={getBadgeClasses({ tone })}>
      {icon && <Icon icon={icon} tone={tone} size={12} strokeWidth={2.5} />}
      <Text tone={tone} numberOfLines={2} className="shrink font-semibold text-xs">
        {label}
      </Text>
    </View>
  )
}
