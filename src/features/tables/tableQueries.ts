import { listRows } from '@/db/rowRepository'
import { findLiveTable } from '@/db/tableRepository'
import { getResetState, type ResetState } from '@/domain/resetState'
import type { Row } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import { runCommand, type CommandContext } from '@/features/app/commandContext'

export interface TableContent {
  table: TableRecord
  /** The live rows in manual order. */
  rows: Row[]
  /** The state from which each row's `checked` was derived. */
  resetState: ResetState
}

/** Returns null if the table does not exist or is deleted. */
export function loadTableContent(
  context: CommandContext,
  tableId: string,
): Promise<TableContent | null> {
  return runCommand(context, async ({ transaction, now }) => {
    const table = await findLiveTable(transaction, tableId)
    if (!table) return null
    const resetState = getResetState(table, now.localTime)
    return { table, resetState, rows: await listRows(transaction, tableId, resetState) }
  })
}
