import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TabScreen } from '@/components/ui/TabScreen'
import { Text } from '@/components/ui/Text'
import { DataSection } from '@/features/backup/DataSection'
import { PurchaseCard } from '@/features/purchase/PurchaseCard'
import { SyncSection } from '@/features/sync/SyncSection'
import { AppearanceSection } from './AppearanceSection'
import { InputSection } from './InputSection'

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <TabScreen title={t('settings.title')}>
      <PurchaseCard />
      <SyncSection />
      <InputSection />
      <AppearanceSection />
      <DataSection />
      <Text variant="caption" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </TabScreen>
  )
}
