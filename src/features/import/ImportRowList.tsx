import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { PreviewRow } from '@/components/ui/RowPreview'
import { SectionLabel } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { assignCategoryColors } from '@/domain/categoryColors'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { ParsedTable } from '@/domain/parseTableFile'
import type { RowContent } from '@/domain/row'
import { DEFAULT_TABLE_VALUES } from '@/domain/table'
import { normalizeCellText } from '@/domain/text'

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
      <View className="w-[31%] justify-center border-x border-border px-2.5">
        <Text numberOfLines={1} className="font-semibold text-sm" style={{ color }}>
          {table.categoryLabel}
        </Text>
      </View>
      <Text
        numberOfLines={1}
        className="flex-1 self-center px-3 font-semibold text-sm"
        style={{ color }}
      >
        {table.itemLabel}
      </Text>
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

interface ImportRowListProps {
  table: ParsedTable
  /** The form fields, which scroll with the rows. */
  children: ReactNode
}

/** Lists every row as it will be stored. */
export function ImportRowList({ table, children }: ImportRowListProps): ReactNode {
  const { t } = useTranslation()
  const rows = useMemo(() => applyLimits(table.rows), [table.rows])
  const colors = useMemo(() => assignCategoryColors(rows.map((row) => row.category)), [rows])
  return (
    <FlashList
      data={rows}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={
        <>
          <View className="gap-3 pb-5 pt-1">{children}</View>
          <SectionLabel title={t('importing.previewTitle')} />
          <ColumnLabels table={table} />
        </>
      }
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
