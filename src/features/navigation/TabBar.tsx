import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'
import { TABS, type Tab } from './tabs'

export const TAB_BAR_HEIGHT = 54

/** iOS has no trait for the `tablist` and `tab` roles. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }

function openTab({ href }: Tab): void {
  if (router.canDismiss()) router.dismissTo(href)
  else router.navigate(href)
}

export function TabBar({
  selectedRouteName,
}: {
  selectedRouteName: string | undefined
}): ReactNode {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      {...ROLE_PROPS}
      collapsable={false}
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: bottom }}
    >
      {TABS.map((tab) => {
        const isSelected = tab.routeName === selectedRouteName
        const tone = isSelected ? 'primary' : 'muted'
        const label = t(`app.tabs.${tab.id}`)
        return (
          <Pressable
            key={tab.id}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => openTab(tab)}
            className="flex-1 items-center justify-center gap-[3px] pt-1 active:opacity-60"
            style={{ minHeight: TAB_BAR_HEIGHT }}
          >
            {isSelected && (
              <View className="absolute -top-px h-[3px] w-7 rounded-b-[3px] bg-primary" />
            )}
            <Icon icon={tab.icon} tone={tone} size={23} />
            <Text
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className={cn('text-2xs', isSelected ? 'font-semibold' : 'font-medium')}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
