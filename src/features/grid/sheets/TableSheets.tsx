import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/ui/Sheet'
import { ExportSheet } from '@/features/export/ExportSheet'
import type { TableUndo } from '../header/useTableUndo'
import { useGrid, useGridState } from '../state/useGrid'
import { PasteSheet } from './PasteSheet'
import { RenameColumnsForm } from './RenameColumnsForm'
import { TableMenuSheet } from './TableMenuSheet'

export function TableSheets({ undo }: { undo: TableUndo }): ReactNode {
  const { t } = useTranslation()
  const { tableId, store } = useGrid()
  const sheet = useGridState((state) => state.sheet)
  const pendingPaste = useGridState((state) => state.pendingPaste)
  const closeSheet = (): void => store.setState({ sheet: null })

  return (
    <>
      {sheet === 'menu' && <TableMenuSheet undo={undo} onClose={closeSheet} />}
      {sheet === 'export' && <ExportSheet isOpen tableId={tableId} onClose={closeSheet} />}
      {sheet === 'renameColumns' && (
        <Sheet isOpen title={t('grid.menu.renameColumns')} onClose={closeSheet}>
          <RenameColumnsForm table={store.getState().view.table} onClose={closeSheet} />
        </Sheet>
      )}
      {pendingPaste && <PasteSheet {...pendingPaste} />}
    </>
  )
}
