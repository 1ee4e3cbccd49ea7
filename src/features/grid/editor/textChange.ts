/** React Native reports a paste, and on some keyboards Return and Tab, only as changed text. */

export interface TextSelection {
  start: number
  end: number
}

export type TextChange = { kind: 'type' | 'paste'; text: string } | { kind: 'return' | 'tab' }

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

  if (insertions.some((insertion) => ONE_LINE_BREAK.test(insertion))) return { kind: 'return' }
  if (insertions.includes('\t')) return { kind: 'tab' }
  return { kind: 'paste', text: insertions[0] ?? text }
}

/**
 * Returns the characters typed into the native input before it received the next cell's text, or
 * null if `text` is an edit of `cellText`. `staleText` is what the input held when the editor moved.
 */
export function getTextTypedAhead(
  staleText: string,
  cellText: string,
  text: string,
): string | null {
  const isCellEdit =
    cellText !== '' && (text.slice(0, -1) === cellText || text === cellText.slice(0, -1))
  const isStaleEdit = text.length > staleText.length && text.startsWith(staleText)
  return isStaleEdit && !isCellEdit ? text.slice(staleText.length) : null
}
