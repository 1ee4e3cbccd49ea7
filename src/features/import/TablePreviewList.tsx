import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { PreviewRow } from '@/components/ui/RowPreview'
import { MAX_HEADER_FONT_SCALE, Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { assignCategoryColors } from '@/domain/categoryColors'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { ParsedTable } from '@/domain/parseTableFile'
import type { RowContent } from '@/domain/row'
import { DEFAULT_TABLE_VALUES } from '@/domain/table'
import { normalizeCellText } from '@/domain/text'

function ColumnLabel({ label, color }: { label: string; color: string }): ReactNode {
  return (
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      className="py-1.5 font-semibold text-sm"
      style={{ color }}
    >
      {label}
    </Text>
  )
}

function ColumnLabels({ table }: { table: ParsedTable }): ReactNode {
  const { text: color, tint } = useTheme().palette[table.color ?? DEFAULT_TABLE_VALUES.color]
  return (
    <View
      className="min-h-10 flex-row rounded-t-2xl border-x border-t border-border"
      style={{ backgroundColor: tint }}
    >
      <View className="w-[50px] items-center justify-center">
        <Icon icon={Check} color={color} size={16} />
      </View>
      <View className="w-[31%] min-w-[100px] justify-center border-l border-border px-2.5">
        <ColumnLabel label={table.categoryLabel} color={color} />
      </View>
      <View className="flex-1 justify-center border-l border-border px-3">
        <ColumnLabel label={table.itemLabel} color={color} />
      </View>
    </View>
  )
}

function applyLimits(rows: RowContent[]): RowContent[] {
  return rows.slice(0, MAX_ROW_COUNT).map(({ checked, category, item }) => ({
    checked,
    category: normalizeCellText('category', category),
    item: normalizeCellText('item', item),
  }))
}

interface TablePreviewListProps {
  table: ParsedTable
  emptyMessage?: string
  /** The content above the table, which scrolls with it. */
  children: ReactNode
}

/** Lists every row as it will be stored. */
export function TablePreviewList({
  table,
  emptyMessage = '',
  children,
}: TablePreviewListProps): ReactNode {
  const rows = useMemo(() => applyLimits(table.rows), [table.rows])
  const colors = useMemo(() => assignCategoryColors(rows.map((row) => row.category)), [rows])
  return (
    <FlashList
      // No row takes focus, so the list does, for scrolling with a keyboard.
      tabIndex={0}
      data={rows}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={
        <>
          {children}
          <ColumnLabels table={table} />
        </>
      }
      ListEmptyComponent={<ListRow position="last" tone="muted" title={emptyMessage} />}
      renderItem={({ item: row, index }) => (
        <PreviewRow
          row={row}
          color={table.color}
          categoryColor={colors.get(row.category)}
          position={index === rows.length - 1 ? 'last' : 'middle'}
        />
      )}
    />
  )
}
