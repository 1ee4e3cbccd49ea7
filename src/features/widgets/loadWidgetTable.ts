import type { Queryable } from '@/db/database'
import { countRowsByCheckTime, findRowRecords, listRows } from '@/db/rowRepository'
import { findLiveTable } from '@/db/tableRepository'
import { listFirstRowIds } from '@/db/widgetRepository'
import { addLocalMinutes, type LocalTime } from '@/domain/localTime'
import { getNextSlot } from '@/domain/resetSchedule'
import {
  getClearingSlot,
  getProgress,
  getResetState,
  isChecked,
  type ResetState,
} from '@/domain/resetState'
import type { StoredSchedule, TableRecord } from '@/domain/table'
import { truncateText } from '@/domain/text'
import type { WidgetRow, WidgetTable } from '@/domain/widgetData'
import { getRowOrder, MAX_VISIBLE_ROW_COUNT, selectWidgetRows } from '@/domain/widgetRows'
import { runCommand, type CommandContext } from '@/features/app/commandContext'

/** How long an iOS widget keeps resetting if the app never runs. */
const SLOT_RANGE_MINUTES = 120 * 24 * 60

/** More than one line of the widest widget. */
const MAX_ITEM_LENGTH = 80

function listUpcomingSlots(schedule: StoredSchedule, state: ResetState): LocalTime[] {
  const rangeEnd = addLocalMinutes(state.localNow, SLOT_RANGE_MINUTES)
  const slots = []
  let slot = getClearingSlot(schedule, state.localNow, state)
  while (slot !== null && slot <= rangeEnd) {
    slots.push(slot)
    slot = getNextSlot(schedule, slot)
  }
  return slots
}

async function loadWidgetRows(
  database: Queryable,
  table: TableRecord,
  state: ResetState,
): Promise<WidgetRow[]> {
  const rowIds =
    table.sortColumn === 'manual' && !table.hideChecked
      ? await listFirstRowIds(database, table.id, MAX_VISIBLE_ROW_COUNT)
      : selectWidgetRows(await listRows(database, table.id, state), table).map((row) => row.id)
  const records = await findRowRecords(database, table.id, rowIds)
  return records
    .sort((first, second) => rowIds.indexOf(first.id) - rowIds.indexOf(second.id))
    .map((record) => ({
      id: record.id,
      item: truncateText(record.item || record.category, MAX_ITEM_LENGTH),
      checked: isChecked(record.checkedLocalTime, state),
      checkTimestamp: record.checkedLocalTimeTimestamp,
    }))
}

/** Returns null if the table does not exist or is deleted. */
export function loadWidgetTable(
  context: CommandContext,
  { id, revision }: Pick<WidgetTable, 'id' | 'revision'>,
): Promise<WidgetTable | null> {
  return runCommand(context, async ({ transaction, now }) => {
    const table = await findLiveTable(transaction, id)
    if (!table) return null
    const state = getResetState(table, now.localTime)
    return {
      id,
      revision,
      name: table.name,
      icon: table.icon,
      color: table.color,
      ...getProgress(await countRowsByCheckTime(transaction, id), state),
      rows: await loadWidgetRows(transaction, table, state),
      rowOrder: getRowOrder(table),
      cutoff: state.cutoff,
      upcomingSlots: listUpcomingSlots(table.schedule, state),
    }
  })
}
