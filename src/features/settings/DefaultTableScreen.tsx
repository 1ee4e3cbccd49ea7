import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { EmptyState } from '@/components/ui/EmptyState'
import { Text } from '@/components/ui/Text'
import { useServices } from '@/features/app/services'
import { updateSettings } from '@/features/app/updateSettings'
import { useCommand } from '@/features/app/useCommand'
import { TablePicker } from './TablePicker'
import { useDefaultTable } from './useDefaultTable'

export function DefaultTableScreen(): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask } = useCommand()
  const choice = useDefaultTable()

  return (
    <DetailScreen title={t('settings.defaultTable.title')} isScrollable={false}>
      {choice?.defaultTable && (
        <TablePicker
          tables={choice.tables}
          selectedTableId={choice.defaultTable.id}
          onSelect={(defaultInputTableId) =>
            runTask(() => updateSettings(services, { defaultInputTableId }))
          }
          header={
            <Text variant="caption" className="px-1 pb-3">
              {t('settings.defaultTable.help')}
            </Text>
          }
        />
      )}
      {choice?.tables.length === 0 && (
        <EmptyState
          illustration="tables"
          title={t('settings.defaultTable.emptyTitle')}
          message={t('settings.defaultTable.emptyMessage')}
        >
          <Button
            icon={Plus}
            label={t('settings.tablePicker.newTable')}
            onPress={() => router.navigate('/new-table')}
          />
        </EmptyState>
      )}
    </DetailScreen>
  )
}
