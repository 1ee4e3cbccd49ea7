import { router } from 'expo-router'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'

/** Offers the two ways to start a table, where none exists or none is open. */
export function TablesEmptyState({ reason }: { reason: 'empty' | 'noSelection' }): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration="tables"
      title={t(`tables.${reason}.title`)}
      message={t(`tables.${reason}.message`)}
    >
      <Button
        icon={Plus}
        label={t('tables.blankTable')}
        onPress={() => router.navigate('/new-table')}
      />
      <Button
        variant="outline"
        icon={LayoutTemplate}
        label={t('tables.fromTemplate')}
        onPress={() => router.navigate('/templates')}
      />
    </EmptyState>
  )
}
