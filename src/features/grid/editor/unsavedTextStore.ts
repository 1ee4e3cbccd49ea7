import { create } from 'zustand'
import { showSnackbar } from '@/components/ui/snackbarStore'
import type { TextColumn } from '@/domain/row'
import { reportSaveFailure } from '@/features/app/reportSaveFailure'
import { i18n } from '@/i18n'

export class RowLimitError extends Error {}

interface TextWrite {
  tableId: string
  rowId: string
  column: TextColumn
  text: string
  saveText: () => Promise<void>
}

/** Typed text whose write failed. It outlives the table's screen, which saves on leaving. */
export const useUnsavedTextStore = create<{ writes: TextWrite[] }>(() => ({ writes: [] }))

export function keepUnsavedText(write: TextWrite, error: unknown): void {
  useUnsavedTextStore.setState(({ writes }) => ({ writes: [...writes, write] }))
  if (error instanceof RowLimitError) showSnackbar({ message: i18n.t('common.rowLimitReached') })
  else reportSaveFailure()
}

export function discardUnsavedText(isMatch: (write: TextWrite) => boolean): void {
  useUnsavedTextStore.setState(({ writes }) => ({
    writes: writes.filter((write) => !isMatch(write)),
  }))
}

export function retryUnsavedText(tableId: string): void {
  const writes = useUnsavedTextStore.getState().writes.filter((write) => write.tableId === tableId)
  discardUnsavedText((write) => writes.includes(write))
  for (const write of writes)
    write.saveText().catch((error: unknown) => keepUnsavedText(write, error))
}
