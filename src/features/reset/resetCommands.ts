import { listLiveTables, saveTable } from '@/db/tableRepository'
import type { Schedule } from '@/domain/resetSchedule'
import { createStoredSchedule, getResetState } from '@/domain/resetState'
import { updateTableRecord } from '@/domain/table'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'
import { recordTableReset } from './recordTableReset'

export function setSchedule(
  context: CommandContext,
  tableId: string,
  schedule: Schedule,
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    const changes = { schedule: createStoredSchedule(schedule, resetState) }
    await saveTable(scope.transaction, updateTableRecord(table, changes, scope.now.timestamp))
  })
}

/** Records every due reset, earliest slot first, so that History stays in time order. */
export function recordResets(context: CommandContext): Promise<void> {
  return runCommand(context, async (scope) => {
    const dueResets = (await listLiveTables(scope.transaction))
      .map((table) => ({ table, cutoff: getResetState(table, scope.now.localTime).cutoff }))
      .filter(({ table, cutoff }) => cutoff !== table.lastResetSlot)
      .sort((first, second) => (first.cutoff < second.cutoff ? -1 : 1))
    for (const { table } of dueResets) await recordTableReset(scope, table)
  })
}
