import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useMemo, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { getListCellClasses } from '@/components/ui/ListRow'
import { TableGlyph } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { useTheme } from '@/design/ThemeProvider'
import type { Row } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import { cn } from '@/lib/cn'
import { FIRST_PAGE_SIZE, type SearchResults } from './searchQueries'
import { SearchResultRow } from './SearchResultRow'
import type { MatchCounts } from './useSearch'

type ListEntry =
  | { type: 'header'; table: TableRecord }
  | { type: 'row'; table: TableRecord; row: Row; isLast: boolean }

function toListEntries(groups: SearchResults['groups']): ListEntry[] {
  return groups.flatMap(({ table, rows }): ListEntry[] => [
    { type: 'header', table },
    ...rows.map((row, index): ListEntry => ({
      type: 'row',
      table,
      row,
      isLast: index === rows.length - 1,
    })),
  ])
}

function getEntryKey(entry: ListEntry): string {
  return entry.type === 'row' ? `${entry.table.id}/${entry.row.id}` : entry.table.id
}

function MatchSummary({ matchCounts }: { matchCounts: MatchCounts | undefined }): ReactNode {
  const { t } = useTranslation()
  const summary =
    matchCounts &&
    t('search.summary', {
      matches: t('search.matchCount', {
        count: [...matchCounts.values()].reduce((sum, count) => sum + count, 0),
      }),
      tables: t('search.tableCount', { count: matchCounts.size }),
    })
  useAnnouncement(summary)
  return (
    <Text variant="caption" className="px-1">
      {summary ?? t('search.partialSummary', { count: FIRST_PAGE_SIZE })}
    </Text>
  )
}

interface GroupHeaderProps {
  table: TableRecord
  matchCount?: number
}

function GroupHeader({ table, matchCount }: GroupHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { text, tint } = useTheme().palette[table.color]
  return (
    <View
      className={cn(
        'mt-2.5 min-h-[42px] flex-row items-center pr-3.5',
        getListCellClasses({ position: 'first' }),
      )}
      style={{ backgroundColor: tint }}
    >
      <View className="w-[50px] items-center">
        <TableGlyph icon={table.icon} color={text} size={18} />
      </View>
      <Text
        role="heading"
        numberOfLines={1}
        className="flex-1 pr-3 font-semibold text-[15px]"
        style={{ color: text }}
      >
        {table.name}
      </Text>
      <Text isTabular variant="caption" className="font-medium" style={{ color: text }}>
        {matchCount !== undefined && t('common.number', { value: matchCount })}
      </Text>
    </View>
  )
}

interface SearchResultListProps {
  results: SearchResults
  matchCounts: MatchCounts | undefined
  onEndReached: () => void
}

export function SearchResultList({
  results: { groups, foldedQuery },
  matchCounts,
  onEndReached,
}: SearchResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListEntry>>(null)
  const entries = useMemo(() => toListEntries(groups), [groups])

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [foldedQuery])

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={(entry) => entry.type}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      onEndReached={onEndReached}
      ListHeaderComponent={<MatchSummary matchCounts={matchCounts} />}
      renderItem={({ item: entry }) =>
        entry.type === 'row' ? (
          <SearchResultRow
            table={entry.table}
            row={entry.row}
            query={foldedQuery}
            isLast={entry.isLast}
          />
        ) : (
          <GroupHeader table={entry.table} matchCount={matchCounts?.get(entry.table.id)} />
        )
      }
    />
  )
}
