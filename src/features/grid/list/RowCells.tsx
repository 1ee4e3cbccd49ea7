import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Checkbox } from '@/components/ui/Checkbox'
import { Text } from '@/components/ui/Text'
import { i18n } from '@/i18n'
import { cn } from '@/lib/cn'
import { commitCell } from '../editor/commitCell'
import { toggleRow } from '../state/rowActions'
import { useGrid, useGridState } from '../state/useGrid'
import { CategoryCell } from './CategoryCell'
import { COLUMN_CLASSES, getCellTextClasses } from './columnClasses'
import { DragHandle } from './DragHandle'
import { getRowActionProps } from './rowAccessibility'
import { TextCell } from './TextCell'

const EMPTY_CELL_LABEL = i18n.t('grid.emptyCell')

/** One row. It subscribes to its own values, so a change to another row does not render it. */
export function RowCells({ rowId }: { rowId: string }): ReactNode {
  const grid = useGrid()
  const row = useGridState(({ view, editor, markedRowId, recentlyCheckedRowIds }) => {
    const rowEditor = editor?.row.id === rowId ? editor : null
    const {
      checked = false,
      category = '',
      item = '',
    } = view.rowsById.get(rowId) ?? rowEditor?.row ?? {}
    const { color, categoryLabel, itemLabel } = view.table
    return {
      checked,
      category,
      item,
      color,
      categoryLabel,
      itemLabel,
      categoryColor: view.categories.get(category)?.color ?? color,
      editedColumn: rowEditor?.column,
      isMarked: markedRowId === rowId,
      isMovable: view.isManualOrder,
      isRecentlyChecked: recentlyCheckedRowIds.includes(rowId),
    }
  })
  const actionProps = getRowActionProps(grid, rowId, row.isMovable)
  const spokenItem = row.item || EMPTY_CELL_LABEL

  function handleToggle(): void {
    if (row.editedColumn) commitCell(grid)
    toggleRow(grid, rowId)
  }

  return (
    <View
      className={cn(
        'min-h-12 flex-row border-b border-border',
        row.isMarked ? 'bg-highlight' : 'bg-card',
      )}
    >
      <Pressable
        {...actionProps}
        role="checkbox"
        aria-checked={row.checked}
        aria-label={row.category ? `${spokenItem}, ${row.category}` : spokenItem}
        accessibilityHint={row.isMarked ? i18n.t('grid.searchResult') : undefined}
        onPress={handleToggle}
        className={cn(COLUMN_CLASSES.checked, 'justify-start pt-3 active:bg-muted')}
      >
        <Checkbox isChecked={row.checked} color={row.color} isAnimated={row.isRecentlyChecked} />
      </Pressable>
      <CategoryCell
        rowId={rowId}
        category={row.category}
        color={row.categoryColor}
        isEdited={row.editedColumn === 'category'}
        aria-label={`${row.categoryLabel}: ${row.category || EMPTY_CELL_LABEL}`}
      />
      <TextCell
        {...actionProps}
        rowId={rowId}
        column="item"
        isEdited={row.editedColumn === 'item'}
        aria-label={`${row.itemLabel}: ${spokenItem}`}
      >
        <Text
          tone={row.checked && !row.isMarked ? 'muted' : 'default'}
          className={cn(getCellTextClasses('item', row.isMovable), row.checked && 'line-through')}
        >
          {row.item}
        </Text>
      </TextCell>
      {row.isMovable && <DragHandle />}
    </View>
  )
}
