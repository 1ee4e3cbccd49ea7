import { unparse } from 'papaparse'
import { escapeFormula } from './csvFormulas'
import type { ExportSource } from './tableContent'

/** Writes RFC 4180 CSV. Without the byte-order mark, Excel would not decode it as UTF-8. */
export function formatCsv({ table, rows }: ExportSource): string {
  const grid = [
    ['checked', table.categoryLabel, table.itemLabel],
    ...rows.map((row) => [String(row.checked), row.category, row.item]),
  ]
  return `\ufeff${unparse(grid.map((cells) => cells.map(escapeFormula)))}\r\n`
}

/** Recognizes the output of `formatCsv`. A spreadsheet saves the checks as TRUE and FALSE. */
export function isCsvExport(text: string): boolean {
  return /^\ufeffchecked,.*\r\n(?:true|false),/.test(text)
}
