import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FormScreen } from '@/components/ui/FormScreen'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'

export function IntakeLoadingScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <FormScreen title={t('share.title')} isScrollable={false}>
      <View className="flex-1 items-center justify-center gap-3">
        <Spinner />
        <Text tone="muted">{t('share.loading')}</Text>
      </View>
    </FormScreen>
  )
}
