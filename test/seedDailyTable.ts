import { findTable } from '@/db/tableRepository'
import type { Schedule } from '@/domain/resetSchedule'
import { deleteRow, setCellText } from '@/features/grid/rowCommands'
import { describeEntry } from '@/features/history/describeEntry'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { listHistoryItems } from '@/features/history/historyQueries'
import { refreshTables } from '@/features/reset/refreshTables'
import { FakeWidgetHost } from '../dev/fakes/FakeWidgetHost'
import { createTestContext } from './createTestContext'
import { createDailySchedule, findRowId, readRows, seedTable, setItemChecked } from './tableHelpers'

/**
 * Creates a device with the table "Bag", whose rows x and y are unchecked. Its schedule, daily at
 * 05:00 apart from `scheduleChanges`, is set on 2027-03-01 at 06:00.
 */
export async function seedDailyTable(scheduleChanges: Partial<Schedule> = {}) {
  const context = { ...createTestContext(), widgetHost: new FakeWidgetHost() }
  const schedule = { ...createDailySchedule(), ...scheduleChanges }
  const tableId = await seedTable(context, 'Bag', ['x', 'y'], { schedule })
  const findRow = async (item: string) => ({
    tableId,
    rowId: await findRowId(context, tableId, item),
  })

  return {
    context,
    tableId,
    readRows: () => readRows(context, tableId),
    readTable: () => findTable(context.database, tableId),
    deleteItem: async (item: string) => deleteRow(context, await findRow(item)),

    async renameItem(item: string, text: string) {
      await setCellText(context, { ...(await findRow(item)), column: 'item', text })
    },

    async checkItemsAt(localTime: string, ...items: string[]) {
      context.clock.setLocalTime(localTime)
      for (const item of items) await setItemChecked(context, tableId, item)
    },

    async openAppAt(localTime: string) {
      context.clock.setLocalTime(localTime)
      await refreshTables(context)
    },

    /** Returns the title of each History item, newest first. */
    async readHistory() {
      const items = await listHistoryItems(context)
      return items.map((item) => `${describeEntry(item)}${item.restoredAt ? ' (restored)' : ''}`)
    },

    async restoreEntry(title: string) {
      const item = (await listHistoryItems(context)).find((entry) => describeEntry(entry) === title)
      if (!item) throw new Error(`History has no item with title "${title}"`)
      await restoreHistoryEntries(context, [item.id])
    },
  }
}
