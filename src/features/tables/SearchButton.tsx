import { router } from 'expo-router'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

/** Looks like the field of the Search screen, which it opens. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/search')}
      className="mx-4 mb-2.5 mt-1 min-h-[46px] flex-row items-center gap-2 rounded-xl border border-border bg-card px-3 active:bg-muted"
    >
      <Icon icon={Search} tone="muted" />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {t('tables.search')}
      </Text>
    </Pressable>
  )
}
