import { MAX_CELL_LENGTHS, MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './limits'
import type { RowContent, TextColumn } from './row'
import type { TableDetails } from './table'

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

/** Returns `text` as it is stored: one trimmed line of at most `maxLength` code points. */
export function normalizeLine(text: string, maxLength: number): string {
  return truncateText(toSingleLine(text), maxLength).trimEnd()
}

export function normalizeCellText(column: TextColumn, text: string): string {
  return normalizeLine(text, MAX_CELL_LENGTHS[column])
}

export function isCellTooLong(column: TextColumn, text: string): boolean {
  return normalizeCellText(column, text) !== toSingleLine(text)
}

export function isRowTooLong(row: RowContent): boolean {
  return isCellTooLong('category', row.category) || isCellTooLong('item', row.item)
}

const MAX_TABLE_TEXT_LENGTHS = [
  ['name', MAX_NAME_LENGTH],
  ['categoryLabel', MAX_LABEL_LENGTH],
  ['itemLabel', MAX_LABEL_LENGTH],
] as const

/** Trims and truncates the name and labels among `values`. Throws if one of them is blank. */
export function normalizeTableText<Values extends Partial<TableDetails>>(values: Values): Values {
  let result = values
  for (const [field, maxLength] of MAX_TABLE_TEXT_LENGTHS) {
    const value = values[field]
    if (value === undefined) continue
    const text = normalizeLine(value, maxLength)
    if (text === '') throw new Error(`Table field "${field}" must not be blank`)
    result = { ...result, [field]: text }
  }
  return result
}
