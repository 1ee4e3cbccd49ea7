import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RowPreview } from '@/components/ui/RowPreview'
import { Sheet } from '@/components/ui/Sheet'
import { SheetActions } from '@/components/ui/SheetActions'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { RowContent } from '@/domain/row'
import { useCommand } from '@/features/app/useCommand'
import { LimitNotices } from '@/features/share/LimitNotices'
import { addRows } from '../rowCommands'
import { useGrid, useGridState } from '../state/useGrid'

interface PasteSheetProps {
  rows: RowContent[]
  afterRowId?: string
}

export function PasteSheet({ rows, afterRowId }: PasteSheetProps): ReactNode {
  const { t } = useTranslation()
  const { context, tableId, store } = useGrid()
  const { runTask, isRunning } = useCommand()
  const { color, categoryColors } = useGridState((state) => state.view.table)
  const remainingRowCount = useGridState(({ view }) => Math.max(0, MAX_ROW_COUNT - view.totalCount))
  const closeSheet = (): void => store.setState({ pendingPaste: null })

  async function confirmPaste(): Promise<void> {
    const { rejectedCount } = await addRows(context, { tableId, rows, afterRowId })
    closeSheet()
    if (rejectedCount > 0) showSnackbar({ message: t('common.rowLimitReached') })
  }

  const action = {
    label: t('grid.paste.confirm', { count: Math.min(rows.length, remainingRowCount) }),
    isLoading: isRunning,
    onPress: () => runTask(confirmPaste),
  }
  return (
    <Sheet
      isOpen
      title={t('grid.paste.title', { count: rows.length })}
      onClose={closeSheet}
      footer={<SheetActions action={action} onCancel={closeSheet} />}
    >
      <LimitNotices rows={rows} remainingRowCount={remainingRowCount} />
      <RowPreview rows={rows} color={color} categoryColors={categoryColors} />
    </Sheet>
  )
}
