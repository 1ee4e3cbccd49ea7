import { parseListItem } from './listMarkers'

/** Spreadsheets write TRUE and FALSE in the user's language. */
const CHECKED_WORD =
  /^(?:true|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|prawda|истина|yes|y|ja|oui|s[ií]|sim|да|x|×|1|done|checked|completed?)$/i
const UNCHECKED_WORD =
  /^(?:false|falsch|faux|falso|onwaar|falskt|fałsz|ложь|no|n|nein|nee|non|não|нет|❌|0|not done|unchecked|incomplete)$/i

/** Returns null if the trimmed `cell` is not a check value. An empty cell is unchecked. */
export function parseCheckCell(cell: string): boolean | null {
  if (CHECKED_WORD.test(cell)) return true
  if (UNCHECKED_WORD.test(cell)) return false
  const { checked, text } = parseListItem(cell)
  return text === '' ? checked : null
}

/** These are also plausible categories, so they mean unchecked only within a check column. */
export function isUnfinishedStatus(cell: string): boolean {
  return /^(?:to[ -]?do|open|pending|not started|in progress|n\/a)$/i.test(cell)
}

/** Numbers other than 0 and 1, or ones without a zero, are quantities and not checks. */
function hasQuantities(cells: string[]): boolean {
  const numbers = cells.filter((cell) => /^\d/.test(cell))
  if (numbers.length === 0) return false
  return !numbers.includes('0') || numbers.some((cell) => cell !== '0' && cell !== '1')
}

/** Returns the fraction, from 0 to 1, of a column's non-empty `cells` that are check values. */
export function getCheckValueRatio(cells: string[]): number {
  if (cells.length === 0 || hasQuantities(cells)) return 0
  return cells.filter((cell) => parseCheckCell(cell) !== null).length / cells.length
}
