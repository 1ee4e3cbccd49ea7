import { countRowsByCheckTime, findRowRecords } from '@/db/rowRepository'
import { findLiveTable, saveTable } from '@/db/tableRepository'
import { updateCompletionRecords } from '@/domain/completionRecords'
import type { LocalTime } from '@/domain/localTime'
import { getLatestSlot } from '@/domain/resetSchedule'
import { getResetState } from '@/domain/resetState'
import { isLive, type RowRecord } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import { mergeFields } from '@/domain/versionedFields'
import type { WidgetTap } from '@/domain/widgetData'
import { runCommand, type CommandScope } from '@/features/app/commandContext'
import type { WidgetContext } from './widgetContext'

function groupTaps(
  taps: WidgetTap[],
  getKey: (tap: WidgetTap) => string,
): Map<string, WidgetTap[]> {
  const groups = new Map<string, WidgetTap[]>()
  for (const tap of taps) {
    const key = getKey(tap)
    const group = groups.get(key) ?? []
    group.push(tap)
    groups.set(key, group)
  }
  return groups
}

function mergeTap(row: RowRecord, tap: WidgetTap): RowRecord {
  return mergeFields(['checkedLocalTime'], row, {
    checkedLocalTime: tap.checked ? tap.localTime : null,
    checkedLocalTimeTimestamp: tap.timestamp,
  })
}

/** Stores the completion records of the periods that have ended, up to `periodEnd`. */
async function saveCompletionRecords(
  { transaction, now }: CommandScope,
  table: TableRecord,
  periodEnd?: LocalTime,
): Promise<TableRecord> {
  const state = getResetState(table, now.localTime)
  const cutoff = periodEnd !== undefined && periodEnd < state.cutoff ? periodEnd : state.cutoff
  const counts = await countRowsByCheckTime(transaction, table.id)
  const completionRecords = updateCompletionRecords(table, counts, { ...state, cutoff })
  if (completionRecords === table.completionRecords) return table
  return saveTable(transaction, { ...table, completionRecords })
}

async function saveTaps(
  { transaction }: CommandScope,
  table: TableRecord,
  taps: WidgetTap[],
): Promise<TableRecord> {
  const tapsByRowId = groupTaps(taps, (tap) => tap.rowId)
  const rows = (await findRowRecords(transaction, table.id, [...tapsByRowId.keys()])).filter(isLive)
  const changedRows = rows
    .map((row) => (tapsByRowId.get(row.id) ?? []).reduce(mergeTap, row))
    .filter((row, index) => row !== rows[index])
  return changedRows.length > 0 ? saveTable(transaction, table, changedRows) : table
}

/** A row stores one check, so each period is recorded before the next period's taps replace it. */
async function mergeTableTaps(
  scope: CommandScope,
  storedTable: TableRecord,
  taps: WidgetTap[],
): Promise<void> {
  const periods = groupTaps(taps, (tap) => getLatestSlot(storedTable.schedule, tap.localTime) ?? '')
  let table = storedTable
  for (const [periodStart, periodTaps] of periods) {
    table = await saveCompletionRecords(scope, table, periodStart)
    table = await saveTaps(scope, table, periodTaps)
  }
  await saveCompletionRecords(scope, table)
}

/** Merges the taps that the widgets stored into their rows, and returns those taps. */
export async function mergeWidgetTaps(context: WidgetContext): Promise<WidgetTap[]> {
  const taps = await context.widgetHost.readTaps()
  if (taps.length === 0) return taps
  await runCommand(context, async (scope) => {
    for (const [tableId, tableTaps] of groupTaps(taps, (tap) => tap.tableId)) {
      const table = await findLiveTable(scope.transaction, tableId)
      if (table) await mergeTableTaps(scope, table, tableTaps)
    }
  })
  return taps
}
