import { listUnannouncedResets, markResetsAnnounced } from '@/db/historyRepository'
import type { CommandContext } from '@/features/app/commandContext'
import { showUndoSnackbar } from '@/features/history/showUndoSnackbar'
import { i18n } from '@/i18n'

/** Shows one Undo snackbar for all the resets that no snackbar has shown yet. */
export async function announceResets(context: CommandContext): Promise<void> {
  const resets = await context.database.runTransaction(async (transaction) => {
    const unannouncedResets = await listUnannouncedResets(transaction)
    await markResetsAnnounced(transaction)
    return unannouncedResets
  })
  const [firstReset] = resets
  if (!firstReset) return

  const tableCount = new Set(resets.map((reset) => reset.tableId)).size
  const message = i18n.t('reset.announcement', { count: tableCount, name: firstReset.tableName })
  const entryIds = resets.map((reset) => reset.entryId)
  showUndoSnackbar(context, message, entryIds)
}
