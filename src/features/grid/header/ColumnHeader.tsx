import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { getNextSortOrder } from '@/domain/sortRows'
import { cn } from '@/lib/cn'
import { COLUMN_CLASSES } from '../list/columnClasses'
import { useGrid, useGridState } from '../state/useGrid'
import { changeView } from '../state/viewActions'

const DIRECTION_ICONS = { asc: ArrowUp, desc: ArrowDown }
const PADDING_CLASSES = { checked: '', category: 'pl-2.5 pr-1', item: 'px-3' }

interface SortButtonProps {
  column: keyof typeof COLUMN_CLASSES
  label: string
  color: string
}

function SortButton({ column, label, color }: SortButtonProps): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const direction = useGridState(({ view: { table } }) =>
    table.sortColumn === column ? table.sortDirection : null,
  )

  return (
    <Pressable
      role="button"
      aria-label={t(`grid.sort.${direction ?? 'manual'}`, { label })}
      onPress={() => changeView(grid, getNextSortOrder(grid.store.getState().view.table, column))}
      className={cn(
        COLUMN_CLASSES[column],
        PADDING_CLASSES[column],
        'min-h-11 py-1 active:opacity-60',
      )}
    >
      <View className="flex-row items-center gap-1">
        {column === 'checked' ? (
          <Icon icon={Check} color={color} size={18} />
        ) : (
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="shrink font-semibold text-sm"
            style={{ color }}
          >
            {label}
          </Text>
        )}
        {direction && (
          <Icon icon={DIRECTION_ICONS[direction]} color={color} size={14} strokeWidth={2.5} />
        )}
      </View>
    </Pressable>
  )
}

export function ColumnHeader(): ReactNode {
  const { t } = useTranslation()
  const { color, categoryLabel, itemLabel } = useGridState(({ view: { table } }) => ({
    color: table.color,
    categoryLabel: table.categoryLabel,
    itemLabel: table.itemLabel,
  }))
  const { text, tint } = useTheme().palette[color]

  return (
    <View className="flex-row border-y border-border" style={{ backgroundColor: tint }}>
      <SortButton column="checked" label={t('grid.checkedColumn')} color={text} />
      <SortButton column="category" label={categoryLabel} color={text} />
      <SortButton column="item" label={itemLabel} color={text} />
    </View>
  )
}
