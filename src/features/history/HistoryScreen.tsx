import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { getListPosition } from '@/components/ui/ListRow'
import { SectionLabel } from '@/components/ui/Section'
import { TabScreen } from '@/components/ui/TabScreen'
import { Text } from '@/components/ui/Text'
import { MAX_HISTORY_ENTRY_COUNT, RETENTION_DAY_COUNT } from '@/domain/limits'
import { useLocalTime } from '@/features/app/useLocalTime'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { formatDayHeading, toHistoryCells } from './historyCells'
import type { HistoryItem } from './historyQueries'
import { HistoryRow } from './HistoryRow'
import { useHistoryItems } from './useHistoryItems'

interface HistoryListProps {
  items: HistoryItem[]
  onRestore: (item: HistoryItem) => void
}

function HistoryList({ items, onRestore }: HistoryListProps): ReactNode {
  const { t } = useTranslation()
  const formatter = useDateFormatter()
  const localTime = useLocalTime()
  const cells = useMemo(() => toHistoryCells(items), [items])

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="history"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      >
        <Button
          variant="outline"
          label={t('history.empty.action')}
          onPress={() => router.navigate('/')}
        />
      </EmptyState>
    )
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => (cell.type === 'day' ? cell.date : cell.item.id)}
      getItemType={(cell) => cell.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      renderItem={({ item: cell, index }) =>
        cell.type === 'day' ? (
          <SectionLabel
            title={formatDayHeading(cell.date, localTime, formatter)}
            className={index === 0 ? 'pt-1' : 'pt-5'}
          />
        ) : (
          <HistoryRow
            item={cell.item}
            position={getListPosition(cell.indexInDay, cell.dayItemCount)}
            formatter={formatter}
            onRestore={onRestore}
          />
        )
      }
      ListFooterComponent={
        <Text variant="caption" className="px-1 pt-3">
          {t('history.footnote', {
            entryCount: MAX_HISTORY_ENTRY_COUNT,
            dayCount: RETENTION_DAY_COUNT,
          })}
        </Text>
      }
    />
  )
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation()
  const { items, restoreItem } = useHistoryItems()
  return (
    <TabScreen title={t('history.title')} isScrollable={false}>
      {items && <HistoryList items={items} onRestore={restoreItem} />}
    </TabScreen>
  )
}
