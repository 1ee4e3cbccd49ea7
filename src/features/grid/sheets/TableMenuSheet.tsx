import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Columns3 from 'lucide-react-native/icons/columns-3'
import Eraser from 'lucide-react-native/icons/eraser'
import EyeOff from 'lucide-react-native/icons/eye-off'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Share from 'lucide-react-native/icons/share'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { OptionTile } from '@/components/ui/OptionTile'
import { Sheet } from '@/components/ui/Sheet'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { useScheduleSummary } from '@/features/reset/useScheduleSummary'
import { useDeleteTable } from '@/features/tables/useDeleteTable'
import { useSaveAsTemplate } from '@/features/templates/useSaveAsTemplate'
import { navigateBack } from '@/lib/navigateBack'
import type { TableUndo } from '../header/useTableUndo'
import { uncheckRows } from '../state/rowActions'
import { useGrid, useGridState } from '../state/useGrid'
import { changeView, openSheet } from '../state/viewActions'

interface TableMenuSheetProps {
  undo: TableUndo
  onClose: () => void
}

export function TableMenuSheet({ undo, onClose }: TableMenuSheetProps): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const { table, checkedCount } = useGridState((state) => state.view)
  const scheduleSummary = useScheduleSummary(table.schedule)
  const saveAsTemplate = useSaveAsTemplate()
  const deleteTable = useDeleteTable()

  function createMenuHandler(action: () => void): () => void {
    return () => {
      onClose()
      action()
    }
  }

  function leaveAndDeleteTable(): void {
    navigateBack()
    deleteTable(table).catch(reportSaveFailure)
  }

  return (
    <Sheet isOpen title={table.name} onClose={onClose}>
      <View className="flex-row gap-2">
        <OptionTile
          icon={Eraser}
          label={t('grid.menu.clearChecks')}
          disabled={checkedCount === 0}
          onPress={createMenuHandler(() => uncheckRows(grid))}
        />
        <OptionTile
          icon={Share}
          label={t('grid.menu.export')}
          onPress={() => openSheet(grid, 'export')}
        />
        <OptionTile
          icon={Undo2}
          label={t('common.undo')}
          disabled={!undo.canUndo}
          onPress={createMenuHandler(undo.undoLastAction)}
        />
      </View>
      <Card>
        <ListRow
          hasChevron
          icon={RotateCw}
          title={t('grid.menu.autoReset')}
          value={scheduleSummary}
          onPress={createMenuHandler(() => router.navigate(`/auto-reset/${table.id}`))}
        />
        <SwitchRow
          icon={EyeOff}
          title={t('grid.menu.hideChecked')}
          value={table.hideChecked}
          onValueChange={(hideChecked) => changeView(grid, { hideChecked })}
        />
        <ListRow
          hasChevron
          icon={Columns3}
          title={t('grid.menu.renameColumns')}
          onPress={() => openSheet(grid, 'renameColumns')}
        />
        <ListRow
          hasChevron
          icon={ChartColumn}
          title={t('grid.menu.pastRuns')}
          onPress={createMenuHandler(() => router.navigate(`/past-runs/${table.id}`))}
        />
      </Card>
      <Card>
        <ListRow
          icon={Pencil}
          title={t('tables.form.editTitle')}
          onPress={createMenuHandler(() => router.navigate(`/edit-table/${table.id}`))}
        />
        <ListRow
          icon={LayoutTemplate}
          title={t('tables.actions.saveAsTemplate')}
          onPress={createMenuHandler(() => saveAsTemplate(table.id))}
        />
        <ListRow
          icon={Trash2}
          tone="destructive"
          title={t('tables.actions.delete')}
          onPress={createMenuHandler(leaveAndDeleteTable)}
        />
      </Card>
    </Sheet>
  )
}
