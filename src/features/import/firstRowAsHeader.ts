/** A header with unknown labels and no check column looks like data, so the user decides. */
import type { ParsedTable } from '@/domain/parseTableFile'
import { DEFAULT_TABLE_VALUES } from '@/domain/table'

export function canPromoteFirstRow({ categoryLabel, itemLabel, rows }: ParsedTable): boolean {
  return (
    rows.length > 1 &&
    categoryLabel === DEFAULT_TABLE_VALUES.categoryLabel &&
    itemLabel === DEFAULT_TABLE_VALUES.itemLabel
  )
}

export function promoteFirstRow(table: ParsedTable): ParsedTable {
  const [firstRow, ...rows] = table.rows
  return {
    ...table,
    categoryLabel: firstRow?.category || table.categoryLabel,
    itemLabel: firstRow?.item || table.itemLabel,
    rows,
  }
}
