import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import { CategoryTag, MAX_CATEGORY_FONT_SCALE } from '@/components/ui/CategoryTag'
import { Checkbox } from '@/components/ui/Checkbox'
import { getListCellClasses } from '@/components/ui/ListRow'
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text'
import type { Row, TextColumn } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { useServices } from '@/features/app/services'
import { setRowsChecked } from '@/features/grid/rowCommands'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { cn } from '@/lib/cn'
import { playLightHaptic } from '@/platform/haptics'
import { splitAtMatch } from './splitAtMatch'

/** About how many characters of each cell fit on a small phone. */
const VISIBLE_LENGTHS = { category: 13, item: 42 }

interface HighlightedTextProps {
  row: Row
  column: TextColumn
  query: string
}

function HighlightedText({ row, column, query }: HighlightedTextProps): ReactNode {
  const parts = splitAtMatch(row[column], query, VISIBLE_LENGTHS[column])
  if (!parts) return row[column]
  return (
    <>
      {parts.prefix}
      <Text
        maxFontSizeMultiplier={column === 'category' ? MAX_CATEGORY_FONT_SCALE : MAX_FONT_SCALE}
        className={cn('bg-highlight font-semibold', column === 'category' && 'text-sm')}
      >
        {parts.match}
      </Text>
      {parts.suffix}
    </>
  )
}

interface SearchResultRowProps {
  table: TableRecord
  row: Row
  query: string
  isLast: boolean
}

export const SearchResultRow = memo(function SearchResultRow({
  table,
  row,
  query,
  isLast,
}: SearchResultRowProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const openTable = useOpenTable()
  const label = [row.item, row.category].filter(Boolean).join(', ')
  const categoryColor = table.categoryColors.find(([category]) => category === row.category)?.[1]

  function toggleCheck(): void {
    playLightHaptic()
    setRowsChecked(services, { tableId: table.id, rowIds: [row.id], checked: !row.checked }).catch(
      reportSaveFailure,
    )
  }

  function openRow(): void {
    Keyboard.dismiss()
    openTable(table.id, { rowId: row.id })
  }

  return (
    <View
      className={cn(
        'min-h-[52px] flex-row',
        getListCellClasses({ position: isLast ? 'last' : 'middle' }),
      )}
    >
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={row.checked}
        onPress={toggleCheck}
        className="w-[50px] items-center justify-center active:opacity-60"
      >
        <Checkbox isChecked={row.checked} color={table.color} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('search.openRow', { text: label, tableName: table.name })}
        onPress={openRow}
        className="flex-1 flex-row items-center gap-3 py-2.5 pr-3.5 active:opacity-60"
      >
        <Text numberOfLines={3} className="flex-1">
          <HighlightedText row={row} column="item" query={query} />
        </Text>
        {row.category !== '' && (
          <CategoryTag
            label={<HighlightedText row={row} column="category" query={query} />}
            color={categoryColor ?? 'slate'}
            className="max-w-[50%] self-center"
          />
        )}
      </Pressable>
    </View>
  )
})
