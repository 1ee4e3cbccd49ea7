/** Tests write a row as `Item`, `Category/Item`, or either with a trailing `*` when checked. */
import type { Schedule } from '@/domain/resetSchedule'
import type { RowContent } from '@/domain/row'
import type { CommandContext } from '@/features/app/commandContext'
import { setRowsChecked } from '@/features/grid/rowCommands'
import { createTable, type NewTable } from '@/features/tables/tableCommands'
import { loadTableContent } from '@/features/tables/tableQueries'

export function parseRowNotation(notation: string): RowContent {
  const [, category = '', item = '', mark] = /^(?:([^/]*)\/)?(.*?)(\*)?$/s.exec(notation) ?? []
  return { checked: mark === '*', category, item }
}

export function formatRowNotation({ checked, category, item }: RowContent) {
  return `${category && `${category}/`}${item}${checked ? '*' : ''}`
}

export function createDailySchedule(time = '05:00'): Schedule {
  return { mode: 'daily', time, weekdays: [1], monthDay: 1 }
}

export function seedTable(
  context: CommandContext,
  name: string,
  rows: string[] = [],
  values: Partial<NewTable> = {},
) {
  return createTable(context, { name, rows: rows.map(parseRowNotation), ...values })
}

/** Returns the stored rows in manual order, or null if the table is missing or deleted. */
export async function readRows(context: CommandContext, tableId: string) {
  const content = await loadTableContent(context, tableId)
  return content && content.rows.map(formatRowNotation)
}

export async function findRowId(context: CommandContext, tableId: string, item: string) {
  const content = await loadTableContent(context, tableId)
  const row = content?.rows.find((candidate) => candidate.item === item)
  if (!row) throw new Error(`Table "${tableId}" has no row with item "${item}"`)
  return row.id
}

export async function setItemChecked(
  context: CommandContext,
  tableId: string,
  item: string,
  checked = true,
) {
  const rowIds = [await findRowId(context, tableId, item)]
  await setRowsChecked(context, { tableId, rowIds, checked })
}
