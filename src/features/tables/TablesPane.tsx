import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TableIcon } from '@/components/ui/TableIcon'
import { TabScreen } from '@/components/ui/TabScreen'
import { Text } from '@/components/ui/Text'
import { useSnackbarOffset } from '@/components/ui/useSnackbarOffset'
import { useIsWideLayout } from '@/design/layout'
import { DEFAULT_TABLE_VALUES } from '@/domain/table'
import { AdBanner } from '@/features/purchase/AdBanner'
import { SyncPill } from '@/features/sync/SyncPill'
import { NEW_TABLE_BUTTON_OFFSET } from './NewTableButton'
import { TableList } from './TableList'
import { TablesEmptyState } from './TablesEmptyState'
import { useTableSummaries } from './useTableSummaries'

function EmptySidebarCard(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="mx-4 mt-1 min-h-[74px] flex-row items-center gap-3 rounded-2xl border border-dashed border-control px-3.5 py-3">
      <TableIcon icon={DEFAULT_TABLE_VALUES.icon} color="slate" />
      <Text tone="muted" className="flex-1">
        {t('tables.empty.sidebar')}
      </Text>
    </View>
  )
}

/** The list of tables: the whole Tables tab on a phone, and the sidebar in the wide layout. */
export function TablesPane({ selectedTableId }: { selectedTableId?: string }): ReactNode {
  const { t } = useTranslation()
  const isSidebar = useIsWideLayout()
  const summaries = useTableSummaries()
  const hasTables = summaries !== undefined && summaries.length > 0
  const [bannerHeight, setBannerHeight] = useState(0)
  useSnackbarOffset(hasTables && !isSidebar ? bannerHeight + NEW_TABLE_BUTTON_OFFSET : 0)

  const emptyState = isSidebar ? <EmptySidebarCard /> : <TablesEmptyState reason="empty" />
  return (
    <TabScreen title={t('tables.title')} accessory={<SyncPill />} isScrollable={false}>
      {summaries?.length === 0 && emptyState}
      {hasTables && (
        <>
          <TableList summaries={summaries} selectedTableId={selectedTableId} />
          <View onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
            <AdBanner />
          </View>
        </>
      )}
    </TabScreen>
  )
}
