import { useTranslation } from 'react-i18next'
import { showSnackbar } from '@/components/ui/snackbarStore'
import type { RowContent } from '@/domain/row'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { addSharedRows, type Destination } from './shareCommands'

interface RowSubmitter {
  /** Adds the rows, confirms, and opens the table at the first of them. */
  submitRows: (destination: Destination) => void
  isSubmitting: boolean
}

export function useSubmitRows(rows: readonly RowContent[], onSaved: () => void): RowSubmitter {
  const { t } = useTranslation()
  const services = useServices()
  const openTable = useOpenTable()
  const { runTask, isRunning } = useCommand()

  function submitRows(destination: Destination): void {
    runTask(async () => {
      const { tableId, firstRowId, addedCount, rejectedCount } = await addSharedRows(
        services,
        destination,
        rows,
      )
      onSaved()
      showSnackbar({
        message:
          rejectedCount > 0
            ? t('share.addedUpToLimit', { addedCount, totalCount: rows.length })
            : t('share.added', { count: addedCount, tableName: destination.name }),
      })
      openTable(tableId, { rowId: firstRowId, replace: true })
    })
  }

  return { submitRows, isSubmitting: isRunning }
}
