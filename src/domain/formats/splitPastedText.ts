import type { CellGrid } from './cellGrid'
import { trimPadding } from './listMarkers'
import { normalizeText } from './normalizeText'

interface ScannedCell {
  value: string
  /** The index of the tab or line feed after the cell, or the length of the text. */
  endIndex: number
}

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g

/** Returns null unless quotes enclose the whole cell, as a spreadsheet writes them. */
function scanQuotedCell(text: string, startIndex: number): ScannedCell | null {
  if (text[startIndex] !== '"') return null
  let quoteIndex = text.indexOf('"', startIndex + 1)
  while (quoteIndex !== -1 && text[quoteIndex + 1] === '"') {
    quoteIndex = text.indexOf('"', quoteIndex + 2)
  }
  if (quoteIndex === -1 || /[^\t\n]/.test(text.charAt(quoteIndex + 1))) return null
  const content = text.slice(startIndex + 1, quoteIndex)
  // With a tab and a line break between them, the quotes belong to different rows.
  if (content.includes('\t') && content.includes('\n')) return null
  return { value: content.replace(/""/g, '"'), endIndex: quoteIndex + 1 }
}

function scanPlainCell(text: string, startIndex: number): ScannedCell {
  const separator = /[\t\n]/g
  separator.lastIndex = startIndex
  const endIndex = separator.exec(text)?.index ?? text.length
  return { value: text.slice(startIndex, endIndex), endIndex }
}

/**
 * Splits clipboard text at line breaks and tabs. A CSV parser does not fit: clipboard text has
 * unbalanced quotes, and each of them would absorb the lines that follow it.
 */
export function splitPastedText(pastedText: string): CellGrid {
  const text = normalizeText(pastedText.replace(LINE_BREAK, '\n'))
  const hasColumns = text.includes('\t')
  const grid: CellGrid = []
  let cells: string[] = []
  let index = 0
  while (index <= text.length) {
    const cell = (hasColumns ? scanQuotedCell(text, index) : null) ?? scanPlainCell(text, index)
    cells.push(trimPadding(cell.value))
    if (text[cell.endIndex] !== '\t') {
      grid.push(cells)
      cells = []
    }
    index = cell.endIndex + 1
  }
  return grid
}
