import { router, useGlobalSearchParams } from 'expo-router'
import Copy from 'lucide-react-native/icons/copy'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Pencil from 'lucide-react-native/icons/pencil'
import Shapes from 'lucide-react-native/icons/shapes'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ListRow } from '@/components/ui/ListRow'
import { NameSheet } from '@/components/ui/NameSheet'
import { OptionTile } from '@/components/ui/OptionTile'
import { Sheet } from '@/components/ui/Sheet'
import { showSnackbar } from '@/components/ui/snackbarStore'
import type { TableRecord } from '@/domain/table'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { useSaveAsTemplate } from '@/features/templates/useSaveAsTemplate'
import { getCopyName } from './getCopyName'
import { duplicateTable, updateTable } from './tableCommands'
import { useDeleteTable } from './useDeleteTable'

interface TableActionsSheetProps {
  table: TableRecord
  onClose: () => void
}

export function TableActionsSheet({ table, onClose }: TableActionsSheetProps): ReactNode {
  const { t } = useTranslation()
  const services = useServices()
  const { runTask } = useCommand()
  const openTable = useOpenTable()
  const deleteTable = useDeleteTable()
  const saveAsTemplate = useSaveAsTemplate()
  const { tableId: openTableId } = useGlobalSearchParams<{ tableId?: string }>()
  const [isRenaming, setIsRenaming] = useState(false)

  /** A failure leaves the sheet open, with any typed name. */
  function runAndClose(action: () => unknown): void {
    runTask(async () => {
      await action()
      onClose()
    })
  }

  async function createCopy(): Promise<void> {
    const name = getCopyName(table.name)
    const copyId = await duplicateTable(services, table.id, name)
    showSnackbar({
      message: t('tables.duplicated', { name }),
      action: { label: t('tables.open'), onPress: () => openTable(copyId) },
    })
  }

  async function deleteAndDeselect(): Promise<void> {
    await deleteTable(table)
    if (table.id === openTableId) router.dismissTo('/')
  }

  if (isRenaming) {
    return (
      <NameSheet
        isOpen
        title={t('tables.actions.renameTitle')}
        initialName={table.name}
        onSubmit={(name) => runAndClose(() => updateTable(services, table.id, { name }))}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet isOpen title={table.name} onClose={onClose}>
      <View className="flex-row gap-2">
        <OptionTile icon={Pencil} label={t('common.rename')} onPress={() => setIsRenaming(true)} />
        <OptionTile
          icon={Shapes}
          label={t('tables.actions.changeIcon')}
          onPress={() =>
            runAndClose(() =>
              router.navigate({ pathname: '/edit-table/[tableId]', params: { tableId: table.id } }),
            )
          }
        />
        <OptionTile
          icon={Copy}
          label={t('tables.actions.duplicate')}
          onPress={() => runAndClose(createCopy)}
        />
      </View>
      <Card>
        <ListRow
          icon={LayoutTemplate}
          title={t('tables.actions.saveAsTemplate')}
          onPress={() => runAndClose(() => saveAsTemplate(table.id))}
        />
        <ListRow
          icon={Trash2}
          tone="destructive"
          title={t('tables.actions.delete')}
          onPress={() => runAndClose(deleteAndDeselect)}
        />
      </Card>
    </Sheet>
  )
}
