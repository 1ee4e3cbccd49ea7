import { listLiveTables, saveTable } from '@/db/tableRepository'
import { addMissedRecords } from '@/domain/completionRecords'
import { isSameSchedule, isScheduleValid, type Schedule } from '@/domain/resetSchedule'
import { createStoredSchedule, getResetState } from '@/domain/resetState'
import { updateTableRecord } from '@/domain/table'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'
import { recordTableReset } from './recordTableReset'

export async function setSchedule(
  context: CommandContext,
  tableId: string,
  schedule: Schedule,
): Promise<void> {
  if (!isScheduleValid(schedule)) throw new Error('schedule.weekdays is empty in mode "weekly"')
  await runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    if (isSameSchedule(table.schedule, schedule)) return
    // The periods that were missed under the old schedule cannot be derived from the new one.
    const completionRecords = addMissedRecords(table, resetState)
    const changes = { schedule: createStoredSchedule(schedule, resetState) }
    const updatedTable = updateTableRecord(table, changes, scope.now.timestamp)
    await saveTable(scope.transaction, { ...updatedTable, completionRecords })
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
