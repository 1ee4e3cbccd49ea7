import { showSnackbar } from '@/components/ui/snackbarStore'
import type { CommandContext } from '@/features/app/commandContext'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { i18n } from '@/i18n'
import { restoreHistoryEntries } from './historyCommands'

export function showUndoSnackbar(
  context: CommandContext,
  message: string,
  entryIds: readonly string[],
): void {
  showSnackbar({
    message,
    action: {
      label: i18n.t('common.undo'),
      onPress: () => void restoreHistoryEntries(context, entryIds).catch(reportSaveFailure),
    },
  })
}
