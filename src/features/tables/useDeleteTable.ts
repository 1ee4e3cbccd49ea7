import { useTranslation } from 'react-i18next'
import type { TableRecord } from '@/domain/table'
import { useServices } from '@/features/app/services'
import { showUndoSnackbar } from '@/features/history/showUndoSnackbar'
import { deleteTable } from './tableCommands'

/** Returns a function that deletes a table and offers Undo. */
export function useDeleteTable(): (table: TableRecord) => Promise<void> {
  const { t } = useTranslation()
  const services = useServices()
  return async ({ id, name }) => {
    const entryId = await deleteTable(services, id)
    if (entryId) showUndoSnackbar(services, t('tables.deleted', { name }), [entryId])
  }
}
