import { countFilledCells, joinCells, type CellGrid } from './formats/cellGrid'
import { parseCheckCell } from './formats/checkColumn'
import { getColumnRoles } from './formats/gridColumns'
import { isKnownHeader } from './formats/gridHeader'
import { parseListItem } from './formats/listMarkers'
import { parseGridLine } from './formats/parseGrid'
import { getPasteLayout, type PasteLayout } from './formats/pasteLayout'
import { splitPastedText } from './formats/splitPastedText'
import type { RowContent } from './row'

/** Word processors put a tab after the number of a list item. */
const STEP_NUMBER = /^\(?(?:\d{1,4}(?:\.\d{1,4}){0,3}|[a-z]|[ivx]{2,4})[.)]$/i

/** Word copies its second-level and third-level bullets as these letters, followed by a tab. */
const WORD_BULLET = /^[o§]$/

function removeIndentation(cells: string[]): string[] {
  const startIndex = cells.findIndex((cell) => cell !== '')
  return startIndex > 0 ? cells.slice(startIndex) : cells
}

/** Reads `[marker] [step number] [category] item [more item cells]`. */
function parseTextCells(cells: string[], isChecked: boolean): RowContent {
  const [firstCell = '', ...otherCells] = cells
  const first = parseListItem(firstCell)
  const isWordBullet = otherCells.length > 0 && WORD_BULLET.test(firstCell)
  const isMarkerCell = isWordBullet || (firstCell !== '' && first.text === '')
  const stepNumber = STEP_NUMBER.test(first.text) ? first.text : ''
  const textCells = isMarkerCell || stepNumber !== '' ? otherCells : [first.text, ...otherCells]
  const [category = '', ...itemCells] =
    countFilledCells(textCells) > 1 ? textCells : ['', ...textCells]
  const item = joinCells([stepNumber, ...itemCells])
  return { checked: isChecked || first.checked, category, item }
}

function parseLine(cells: string[], layout: PasteLayout): RowContent {
  const checked = parseCheckCell(cells[layout.checkIndex] ?? '')
  const otherCells = cells.filter((cell, index) =>
    index === layout.checkIndex ? checked === null : cell !== '' || layout.filledIndexes.has(index),
  )
  const isAligned = layout.isRange && countFilledCells(otherCells) > 1
  return parseTextCells(isAligned ? otherCells : removeIndentation(otherCells), checked === true)
}

function parseLines(grid: CellGrid): RowContent[] {
  const layout = getPasteLayout(grid)
  const [header = [], ...body] = grid
  // Above a check column, a line of column labels cannot be a row.
  if (layout.checkIndex !== -1 && isKnownHeader(header)) {
    const roles = getColumnRoles(header, body, layout.checkIndex)
    return body.map((cells) => parseGridLine(cells, roles))
  }
  return grid.map((cells) =>
    cells.length > 1 ? parseLine(cells, layout) : parseTextCells(cells, false),
  )
}

/**
 * Reads pasted or shared text as one row per line that has text. It takes linear time and applies
 * no length limit.
 */
export function parseRows(text: string): RowContent[] {
  // A line with one text cell is an item, whichever column holds it.
  return parseLines(splitPastedText(text))
    .map((row) => (row.item === '' ? { ...row, category: '', item: row.category } : row))
    .filter((row) => row.item !== '')
}
