import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { Screen, ScreenBody } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import type { TableRecord } from '@/domain/table'
import { TablePicker } from '@/features/settings/TablePicker'

interface WidgetConfigurationScreenProps {
  tables: TableRecord[]
  selectedTableId: string | null
  hasSaveFailed: boolean
  onSelect: (tableId: string) => void
  onCreateTable: () => void
  onCancel: () => void
}

export function WidgetConfigurationScreen({
  tables,
  selectedTableId,
  hasSaveFailed,
  onSelect,
  onCreateTable,
  onCancel,
}: WidgetConfigurationScreenProps): ReactNode {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()

  return (
    <Screen>
      <ScreenBody isScrollable={false}>
        <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2.5 pt-3">
          <Text role="heading" variant="tableTitle" className="flex-1">
            {t('widgets.content.notChosenTitle')}
          </Text>
          <IconButton icon={X} variant="filled" label={t('common.cancel')} onPress={onCancel} />
        </View>
        {hasSaveFailed && (
          <Notice
            variant="error"
            message={t('widgets.configuration.saveFailed')}
            className="mx-4 my-2"
          />
        )}
        {tables.length > 0 ? (
          <TablePicker
            tables={tables}
            selectedTableId={selectedTableId}
            onSelect={onSelect}
            header={
              <Text tone="muted" className="px-1 pb-4">
                {t('widgets.configuration.help')}
              </Text>
            }
          />
        ) : (
          <EmptyState
            illustration="tables"
            title={t('widgets.configuration.emptyTitle')}
            message={t('widgets.configuration.emptyHelp')}
          >
            <Button icon={Plus} label={t('tables.newTable')} onPress={onCreateTable} />
          </EmptyState>
        )}
      </ScreenBody>
      <View style={{ height: bottom }} />
    </Screen>
  )
}
