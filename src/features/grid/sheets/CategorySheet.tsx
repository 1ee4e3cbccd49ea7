import CheckCheck from 'lucide-react-native/icons/check-check'
import Eraser from 'lucide-react-native/icons/eraser'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { NameSheet } from '@/components/ui/NameSheet'
import { OptionTile } from '@/components/ui/OptionTile'
import { Sheet } from '@/components/ui/Sheet'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { renameCategory } from '../rowCommands'
import { checkCategory, uncheckRows } from '../state/rowActions'
import { useGrid, useGridState } from '../state/useGrid'

interface CategorySheetProps {
  category: string
  onClose: () => void
}

export function CategorySheet({ category, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const [isRenaming, setIsRenaming] = useState(false)
  const rows = useGridState(({ view }) =>
    view.sortedRows.filter((row) => row.category === category),
  )

  function submitName(name: string): Promise<void> {
    return renameCategory(grid.context, { tableId: grid.tableId, category, name }).then(
      onClose,
      reportSaveFailure,
    )
  }

  if (isRenaming) {
    return (
      <NameSheet
        isOpen
        title={t('grid.category.rename')}
        initialName={category}
        onSubmit={submitName}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet isOpen title={category} onClose={onClose}>
      <View className="flex-row gap-2">
        <OptionTile icon={Pencil} label={t('common.rename')} onPress={() => setIsRenaming(true)} />
        <OptionTile
          icon={CheckCheck}
          label={t('grid.category.checkAll')}
          disabled={rows.every((row) => row.checked)}
          onPress={() => {
            checkCategory(grid, category)
            onClose()
          }}
        />
        <OptionTile
          icon={Eraser}
          label={t('grid.category.uncheckAll')}
          disabled={rows.every((row) => !row.checked)}
          onPress={() => {
            uncheckRows(grid, category)
            onClose()
          }}
        />
      </View>
    </Sheet>
  )
}
