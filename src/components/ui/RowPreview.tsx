import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { assignCategoryColors } from '@/domain/categoryColors'
import type { PaletteColor } from '@/domain/palette'
import type { RowContent } from '@/domain/row'
import type { CategoryColors } from '@/domain/table'
import { normalizeCellText } from '@/domain/text'
import { cn } from '@/lib/cn'
import { Button, type ButtonProps } from './Button'
import { Card } from './Card'
import { CategoryTag } from './CategoryTag'
import { Checkbox } from './Checkbox'
import { getListCellClasses, type ListPosition } from './ListRow'
import { Text } from './Text'

const VISIBLE_ROW_COUNT = 4

interface PreviewRowProps {
  row: RowContent
  color?: PaletteColor
  categoryColor?: PaletteColor
  hasCategoryColumn?: boolean
  position?: ListPosition
}

/** A read-only row of three columns. */
export function PreviewRow({
  row,
  color,
  categoryColor = 'slate',
  hasCategoryColumn = true,
  position,
}: PreviewRowProps): ReactNode {
  return (
    <View
      accessible
      accessibilityState={{ checked: row.checked }}
      className={cn('min-h-12 flex-row', getListCellClasses({ position }))}
    >
      <View className="w-[50px] items-center justify-center">
        <Checkbox isChecked={row.checked} color={color} />
      </View>
      {hasCategoryColumn && (
        <View className="w-[31%] min-w-[100px] justify-center border-l border-border px-2.5">
          {row.category !== '' && <CategoryTag label={row.category} color={categoryColor} />}
        </View>
      )}
      <View className="flex-1 justify-center border-l border-border px-3 py-2">
        <Text numberOfLines={2} className={cn(row.checked && 'text-muted-foreground line-through')}>
          {row.item}
        </Text>
      </View>
    </View>
  )
}

interface RowPreviewProps {
  rows: readonly RowContent[]
  /** The color of the checkboxes. */
  color?: PaletteColor
  /** The colors that the destination table already gives its categories. */
  categoryColors?: CategoryColors
  action?: ButtonProps
}

/** Shows the first rows of `rows` and counts the rest. */
export function RowPreview({
  rows,
  color,
  categoryColors = [],
  action,
}: RowPreviewProps): ReactNode {
  const { t } = useTranslation()
  const visibleRows = rows.slice(0, VISIBLE_ROW_COUNT).map((row) => ({
    checked: row.checked,
    category: normalizeCellText('category', row.category),
    item: normalizeCellText('item', row.item),
  }))
  const remainingCount = rows.length - visibleRows.length
  const categories = [
    ...categoryColors.map(([category]) => category),
    ...visibleRows.map((row) => row.category),
  ]
  const hasCategories = visibleRows.some((row) => row.category !== '')
  const colorsByCategory = assignCategoryColors(categories, categoryColors)

  return (
    <Card>
      {visibleRows.map((row, index) => (
        <PreviewRow
          key={index}
          hasCategoryColumn={hasCategories}
          row={row}
          color={color}
          categoryColor={colorsByCategory.get(row.category)}
        />
      ))}
      {(remainingCount > 0 || action) && (
        <View className="min-h-10 flex-row items-center justify-end border-t border-border px-3.5">
          {remainingCount > 0 && (
            <Text variant="caption" className="flex-1">
              {t('common.moreRows', { count: remainingCount })}
            </Text>
          )}
          {action && <Button variant="text" size="small" {...action} />}
        </View>
      )}
    </Card>
  )
}
