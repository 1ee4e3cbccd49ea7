import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { EmptyState } from '@/components/ui/EmptyState'

export function TableRemovedScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <DetailScreen isScrollable={false}>
      <EmptyState
        illustration="history"
        title={t('grid.removed.title')}
        message={t('grid.removed.message')}
      >
        <Button
          label={t('grid.removed.openHistory')}
          onPress={() => router.dismissTo('/history')}
        />
        <Button
          variant="outline"
          label={t('grid.removed.openTables')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </DetailScreen>
  )
}
