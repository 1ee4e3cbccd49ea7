import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

interface BadgeProps {
  label: string
  icon: LucideIcon
}

export function Badge({ label, icon }: BadgeProps): ReactNode {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1 self-start rounded-xl bg-accent-tint px-2 py-[3px]">
      <Icon icon={icon} tone="accent" size={12} strokeWidth={2.5} />
      <Text
        tone="accent"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="shrink font-semibold text-xs"
      >
        {label}
      </Text>
    </View>
  )
}
