import type { Row } from './row'
import { MANUAL_ORDER, sortRows } from './sortRows'
import type { TableValues } from './table'
import type { WidgetTable } from './widgetData'

export const MAX_VISIBLE_ROW_COUNT = 8

/** A widget whose checks reorder its rows needs the rows that then move into view. */
const MAX_PUBLISHED_ROW_COUNT = 50

type RowOrder = WidgetTable['rowOrder']

export function getRowOrder({ hideChecked, sortColumn, sortDirection }: TableValues): RowOrder {
  if (hideChecked) return 'uncheckedFirst'
  if (sortColumn !== 'checked') return 'fixed'
  return sortDirection === 'asc' ? 'uncheckedFirst' : 'checkedFirst'
}

export function applyRowOrder<Item extends { checked: boolean }>(
  rows: Item[],
  rowOrder: RowOrder,
): Item[] {
  if (rowOrder === 'fixed') return rows
  const checked = rows.filter((row) => row.checked)
  const unchecked = rows.filter((row) => !row.checked)
  return rowOrder === 'checkedFirst' ? [...checked, ...unchecked] : [...unchecked, ...checked]
}

/** Returns the rows to publish, in the order that applies while no row is checked. */
export function selectWidgetRows(rows: Row[], table: TableValues): Row[] {
  const sortedRows = sortRows(rows, table.sortColumn === 'checked' ? MANUAL_ORDER : table)
  const firstRows = sortedRows.slice(0, MAX_VISIBLE_ROW_COUNT)
  const rowOrder = getRowOrder(table)
  if (rowOrder === 'fixed') return firstRows

  // A reset moves `firstRows` into view, wherever their checks put them now.
  const rowsByPriority = new Set([...firstRows, ...applyRowOrder(sortedRows, rowOrder)])
  const selectedRows = new Set([...rowsByPriority].slice(0, MAX_PUBLISHED_ROW_COUNT))
  return sortedRows.filter((row) => selectedRows.has(row))
}
