import { insertHistoryEntry } from '@/db/historyRepository'
import { countRowsByCheckTime, listRowIdsByCheckTime } from '@/db/rowRepository'
import { saveTable } from '@/db/tableRepository'
import { updateCompletionRecords } from '@/domain/completionRecords'
import { getResetState, readStoredLocalTime } from '@/domain/resetState'
import type { TableRecord } from '@/domain/table'
import type { CommandScope } from '@/features/app/commandContext'

/**
 * Records the checks that expired since the table's last recorded slot: one History entry and the
 * completion records. It writes no rows. Returns the stored table.
 */
export async function recordTableReset(
  { transaction, now, generateId }: CommandScope,
  table: TableRecord,
): Promise<TableRecord> {
  const state = getResetState(table, now.localTime)
  const counts = await countRowsByCheckTime(transaction, table.id)
  const completionRecords = updateCompletionRecords(table, counts, state)
  if (state.cutoff === table.lastResetSlot && completionRecords === table.completionRecords)
    return table

  const rowIds = await listRowIdsByCheckTime(transaction, table.id, {
    start: readStoredLocalTime(table.lastResetSlot, state.maxValidLocalTime),
    end: state.cutoff,
  })
  if (rowIds.length > 0) {
    await insertHistoryEntry(transaction, {
      id: generateId(),
      tableId: table.id,
      time: { timestamp: now.timestamp, localTime: state.cutoff },
      snapshot: { kind: 'reset', rowIds },
    })
  }
  const lastResetAt = rowIds.length > 0 ? now.timestamp : table.lastResetAt
  return saveTable(transaction, {
    ...table,
    completionRecords,
    lastResetSlot: state.cutoff,
    lastResetAt,
  })
}
