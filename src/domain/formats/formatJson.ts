import type { Timestamp } from '../localTime'
import { TABLE_FIELDS } from '../table'
import { getUpdatedAt } from '../versionedFields'
import type { ExportSource } from './tableContent'

export const JSON_EXPORT_VERSION = 1

function formatTimestamp(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString()
}

/** Lists each field by name, so that a change to the stored records cannot alter the format. */
export function formatJson({ table, rows }: ExportSource): string {
  const { schedule } = table
  const weekdays = schedule.mode === 'weekly' ? schedule.weekdays : []
  const content = {
    version: JSON_EXPORT_VERSION,
    table: {
      id: table.id,
      name: table.name,
      icon: table.icon,
      color: table.color,
      categoryLabel: table.categoryLabel,
      itemLabel: table.itemLabel,
      sortColumn: table.sortColumn,
      sortDirection: table.sortDirection,
      filterCategory: table.filterCategory,
      resetMode: schedule.mode,
      resetTime: schedule.time,
      resetWeekday: weekdays[0] ?? null,
      resetWeekdays: weekdays,
      resetMonthDay: schedule.mode === 'monthly' ? schedule.monthDay : null,
      lastResetAt: table.lastResetAt === null ? null : formatTimestamp(table.lastResetAt),
      createdAt: formatTimestamp(table.createdAt),
      updatedAt: formatTimestamp(getUpdatedAt(TABLE_FIELDS, table)),
      deletedAt: null,
    },
    rows: rows.map((row) => ({
      id: row.id,
      tableId: table.id,
      position: row.position,
      checked: row.checked,
      category: row.category,
      item: row.item,
      updatedAt: formatTimestamp(row.updatedAt),
      deletedAt: null,
    })),
  }
  return `${JSON.stringify(content, null, 2)}\n`
}
