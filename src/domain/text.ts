import { MAX_CELL_LENGTHS } from './limits'
import type { RowContent, TextColumn } from './row'

/** Counts code points, the unit of every length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

/** Keeps the first `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('')
}

/** Replaces each run of control characters or line breaks with one space, and trims. */
export function toSingleLine(text: string): string {
  return text.replace(/[\u0000-\u001f\u0085\u2028\u2029]+/g, ' ').trim()
}

/** Returns `text` as it is stored in `column`: one trimmed line within the length limit. */
export function normalizeCellText(column: TextColumn, text: string): string {
  return truncateText(toSingleLine(text), MAX_CELL_LENGTHS[column]).trimEnd()
}

export function isCellTooLong(column: TextColumn, text: string): boolean {
  return normalizeCellText(column, text) !== toSingleLine(text)
}

export function isRowTooLong(row: RowContent): boolean {
  return isCellTooLong('category', row.category) || isCellTooLong('item', row.item)
}
