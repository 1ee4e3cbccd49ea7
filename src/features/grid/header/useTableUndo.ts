import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { listHistoryEntries } from '@/db/historyRepository'
import type { Services } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { stopEditing } from '../editor/editorActions'
import { useGrid } from '../state/useGrid'

export interface TableUndo {
  canUndo: boolean
  /** Restores the table's newest unrestored History entry. */
  undoLastAction: () => void
}

export function useTableUndo(): TableUndo {
  const { t } = useTranslation()
  const grid = useGrid()
  const { runTask } = useCommand()
  const findEntry = useCallback(
    async ({ database }: Services) =>
      (await listHistoryEntries(database)).find(
        ({ tableId, kind, restoredAt }) =>
          tableId === grid.tableId && kind !== 'deleteTable' && restoredAt === null,
      ),
    [grid],
  )
  const entry = useLiveQuery(findEntry, { changeTypes: ['history'] })

  function undoLastAction(): void {
    if (!entry) return
    stopEditing(grid)
    runTask(async () => {
      await restoreHistoryEntries(grid.context, [entry.id])
      showSnackbar({
        message: t(entry.kind === 'deleteRow' ? 'grid.restoredRow' : 'grid.restoredChecks'),
      })
    })
  }

  return { canUndo: entry !== undefined, undoLastAction }
}
