import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

/** The banner does not scroll, so larger text would take the list's space. */
const MAX_BANNER_FONT_SCALE = 1.3

export function HouseBanner(): ReactNode {
  const { t } = useTranslation()
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BANNER_FONT_SCALE }
  return (
    <Pressable
      role="link"
      aria-label={t('purchase.banner.label')}
      onPress={() => router.navigate('/settings')}
      className="min-h-14 flex-row items-center gap-3 bg-muted px-4 py-2 active:opacity-70"
    >
      <View className="rounded-md border border-control px-1.5 py-0.5">
        <Text {...textProps} tone="muted" className="font-semibold text-2xs">
          {t('purchase.banner.badge')}
        </Text>
      </View>
      <View className="flex-1">
        <Text {...textProps} variant="label" className="font-semibold">
          {t('purchase.banner.title')}
        </Text>
        <Text {...textProps} variant="caption">
          {t('purchase.banner.message')}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Pressable>
  )
}
