import type { RowContent } from '@/domain/row'
import { toSingleLine } from '@/domain/text'

/** Reads speech as one row, or none if it is blank. Unlike a paste, it has no list markers. */
export function parseSpokenText(text: string): RowContent[] {
  const item = toSingleLine(text)
  return item === '' ? [] : [{ checked: false, category: '', item }]
}
