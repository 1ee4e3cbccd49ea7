/** React Native reports a paste, and on some keyboards Return and Tab, only as changed text. */

export interface TextSelection {
  start: number
  end: number
}

/** `text` is the pasted text for a paste, and otherwise the cell's new text. */
export interface TextChange {
  kind: 'type' | 'paste' | 'return' | 'tab'
  text: string
}

const CELL_SEPARATOR = /[\n\r\u2028\u2029\t]/
const ONE_LINE_BREAK = /^(\r\n|\n|\r)$/

/** Returns the text that replaced `selection`, or null if the change happened elsewhere. */
function getReplacement(
  previousText: string,
  text: string,
  { start, end }: TextSelection,
): string | null {
  const prefix = previousText.slice(0, start)
  const suffix = previousText.slice(end)
  const isMatch = end <= previousText.length && text.startsWith(prefix) && text.endsWith(suffix)
  return isMatch ? text.slice(prefix.length, text.length - suffix.length) : null
}

/**
 * Classifies the change from `previousText`, which is one line, to `text`. `selections` are the
 * latest reported ones, newest first: iOS reports the new caret before the text that moved it.
 */
export function classifyTextChange(
  previousText: string,
  text: string,
  selections: readonly TextSelection[],
): TextChange {
  const separatorIndex = text.search(CELL_SEPARATOR)
  if (separatorIndex === -1) return { kind: 'type', text }

  const carets = [previousText.length, 0, separatorIndex].map((index) => ({
    start: index,
    end: index,
  }))
  const insertions = [...selections, ...carets]
    .map((selection) => getReplacement(previousText, text, selection))
    .filter((insertion) => insertion !== null)

  if (insertions.some((insertion) => ONE_LINE_BREAK.test(insertion)))
    return { kind: 'return', text: previousText }
  if (insertions.includes('\t')) return { kind: 'tab', text: previousText }

  // A keyboard can correct the last word and insert the line break in one change.
  const isCorrectedLine =
    insertions.length === 0 && separatorIndex > 0 && ONE_LINE_BREAK.test(text.slice(separatorIndex))
  if (isCorrectedLine) return { kind: 'return', text: text.slice(0, separatorIndex) }
  return { kind: 'paste', text: insertions[0] ?? text }
}

/**
 * Just after the editor moves, the native input can still report changes to `staleText`, the
 * previous cell's text. For such a change this returns the new cell's text: appended characters
 * carry over, and a late correction is dropped. For an edit of `cellText` it returns null.
 */
export function rebaseStaleChange(
  staleText: string,
  cellText: string,
  text: string,
): string | null {
  const isAppendedToStaleText = text.length > staleText.length && text.startsWith(staleText)
  if (cellText === '') return isAppendedToStaleText ? text.slice(staleText.length) : null

  const isCellEdit = text.slice(0, -1) === cellText || text === cellText.slice(0, -1)
  if (isCellEdit || (staleText === '' && text.length > 1)) return null
  if (isAppendedToStaleText) return cellText + text.slice(staleText.length)
  return text[0] === staleText[0] && text[0] !== cellText[0] ? cellText : null
}
