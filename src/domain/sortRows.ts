import type { Row } from './row'
import type { SortOrder } from './table'

// One shared instance: on Android, `localeCompare` with options builds a collator on each call.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' })

function compareManualOrder(first: Row, second: Row): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1)
}

/** Rows that compare equal keep their manual order, in both directions. */
export function sortRows<Item extends Row>(
  rows: readonly Item[],
  { sortColumn, sortDirection }: SortOrder,
): Item[] {
  if (sortColumn === 'manual') return [...rows].sort(compareManualOrder)
  const sign = sortDirection === 'asc' ? 1 : -1
  const compareText = collator.compare
  return [...rows].sort((first, second) => {
    const order =
      sortColumn === 'checked'
        ? Number(first.checked) - Number(second.checked)
        : compareText(first[sortColumn], second[sortColumn])
    return sign * order || compareManualOrder(first, second)
  })
}

export const MANUAL_ORDER: SortOrder = { sortColumn: 'manual', sortDirection: 'asc' }

/** Cycles `column` through ascending, descending and manual order. */
export function getNextSortOrder(current: SortOrder, column: SortOrder['sortColumn']): SortOrder {
  if (current.sortColumn !== column) return { sortColumn: column, sortDirection: 'asc' }
  if (current.sortDirection === 'asc') return { sortColumn: column, sortDirection: 'desc' }
  return MANUAL_ORDER
}
