import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { cn } from '@/lib/cn'
import { TABS, type Tab } from './tabs'

export const TAB_BAR_HEIGHT = 54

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
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: bottom }}
    >
      {TABS.map((tab) => {
        const isSelected = tab.routeName === selectedRouteName
        const tone = isSelected ? 'primary' : 'muted'
        return (
          <Pressable
            key={tab.id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(tab)}
            className="flex-1 items-center justify-center gap-[3px] pt-1 active:opacity-60"
            style={{ height: TAB_BAR_HEIGHT }}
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
              {t(`app.tabs.${tab.id}`)}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
