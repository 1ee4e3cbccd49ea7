import { FlashList } from '@shopify/flash-list'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { playLightHaptic } from '@/platform/haptics'
import { stopEditing } from '../editor/editorActions'
import { CategorySheet } from '../sheets/CategorySheet'
import { useGrid, useGridState } from '../state/useGrid'
import { changeView } from '../state/viewActions'

function AllChip(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const chip = useGridState(({ view }) => ({
    count: view.totalCount - (view.table.hideChecked ? view.checkedCount : 0),
    isSelected: view.filterCategory === null,
  }))
  return (
    <Chip
      {...chip}
      label={t('grid.allCategories')}
      onPress={() => changeView(grid, { filterCategory: null })}
    />
  )
}

interface CategoryChipProps {
  category: string
  onOpenActions: () => void
}

function CategoryChip({ category, onOpenActions }: CategoryChipProps): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const chip = useGridState(({ view }) => ({
    color: view.categories.get(category)?.color,
    count: view.categories.get(category)?.rowCount,
    isSelected: view.filterCategory === category,
  }))
  return (
    <Chip
      {...chip}
      label={category}
      onPress={() => changeView(grid, { filterCategory: chip.isSelected ? null : category })}
      onLongPress={onOpenActions}
      accessibilityActions={[{ name: 'openActions', label: t('grid.category.actions') }]}
      onAccessibilityAction={onOpenActions}
    />
  )
}

export function FilterBar(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const categories = useGridState(({ view }) => [...view.categories.keys()])
  const label = useGridState(({ view }) => view.table.categoryLabel)
  const [sheetCategory, setSheetCategory] = useState<string>()

  function openCategorySheet(category: string): void {
    stopEditing(grid)
    playLightHaptic()
    setSheetCategory(category)
  }

  return (
    <View className="min-h-[50px] pb-1.5">
      <FlashList
        horizontal
        role="radiogroup"
        aria-label={t('grid.filter', { label })}
        data={categories}
        keyExtractor={(category) => category}
        renderItem={({ item }) => (
          <View className="pl-2">
            <CategoryChip category={item} onOpenActions={() => openCategorySheet(item)} />
          </View>
        )}
        ListHeaderComponent={AllChip}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 16 }}
      />
      {sheetCategory !== undefined && (
        <CategorySheet category={sheetCategory} onClose={() => setSheetCategory(undefined)} />
      )}
    </View>
  )
}
