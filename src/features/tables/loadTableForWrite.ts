import { findTable } from '@/db/tableRepository'
import { getResetState, type ResetState } from '@/domain/resetState'
import { isLive } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import type { CommandScope } from '@/features/app/commandContext'
import { recordTableReset } from '@/features/reset/recordTableReset'

export interface WritableTable {
  table: TableRecord
  resetState: ResetState
}

/**
 * Loads a table and first records a reset that is due, because the write that follows may replace
 * an expired check. A deleted table loads too, so that text typed while another device deleted it
 * is there after a restore.
 */
export async function loadTableForWrite(
  scope: CommandScope,
  tableId: string,
): Promise<WritableTable> {
  const table = await findTable(scope.transaction, tableId)
  if (!table) throw new Error(`No table has tableId "${tableId}"`)
  const resetState = getResetState(table, scope.now.localTime)
  const isResetDue = isLive(table) && resetState.cutoff !== table.lastResetSlot
  return { table: isResetDue ? await recordTableReset(scope, table) : table, resetState }
}
