import { countFilledCells, getFilledColumns, joinCells, type CellGrid } from './formats/cellGrid'
import { getCheckValueRatio, parseCheckCell } from './formats/checkColumn'
import { isKnownHeader } from './formats/gridHeader'
import { parseListItem } from './formats/listMarkers'
import { splitPastedText } from './formats/splitPastedText'
import type { RowContent } from './row'

/** Word processors put a tab after the number of a list item. */
const STEP_NUMBER = /^\(?(?:\d{1,4}(?:\.\d{1,4}){0,3}|[a-z]|[ivx]{2,4})[.)]$/i

function isCheckColumn(cells: string[]): boolean {
  const [firstCell = '', ...otherCells] = cells
  const hasLabel = parseCheckCell(firstCell) === null && otherCells.length > 1
  return getCheckValueRatio(hasLabel ? otherCells : cells) === 1
}

function removeIndentation(cells: string[]): string[] {
  const startIndex = cells.findIndex((cell) => cell !== '')
  return startIndex > 0 ? cells.slice(startIndex) : cells
}

/** Reads `[marker] [step number] [category] item [more item cells]`. */
function parseTextCells(cells: string[], isChecked: boolean): RowContent {
  const [firstCell = '', ...otherCells] = cells
  const first = parseListItem(firstCell)
  const isMarkerCell = firstCell !== '' && first.text === ''
  const stepNumber = STEP_NUMBER.test(first.text) ? first.text : ''
  const textCells = isMarkerCell || stepNumber !== '' ? otherCells : [first.text, ...otherCells]
  const [category = '', ...itemCells] =
    countFilledCells(textCells) > 1 ? textCells : ['', ...textCells]
  const item = joinCells([stepNumber, ...itemCells])
  return { checked: isChecked || first.checked, category, item }
}

interface ColumnLayout {
  /** -1 if there is no check column. */
  checkIndex: number
  /** The indexes of the columns that have text. */
  filledIndexes: Set<number>
  /** In a spreadsheet range a leading tab is an empty cell. In a note it is indentation. */
  isRange: boolean
}

function getColumnLayout(grid: CellGrid): ColumnLayout {
  const lines = grid.filter((cells) => countFilledCells(cells) > 1)
  const columns = getFilledColumns(lines)
  return {
    checkIndex: [...columns].find(([, cells]) => isCheckColumn(cells))?.[0] ?? -1,
    filledIndexes: new Set(columns.keys()),
    isRange: lines.every((cells) => cells.length === lines[0]?.length),
  }
}

function parseLine(cells: string[], layout: ColumnLayout): RowContent {
  const checked = parseCheckCell(cells[layout.checkIndex] ?? '')
  const otherCells = cells.filter((cell, index) =>
    index === layout.checkIndex ? checked === null : cell !== '' || layout.filledIndexes.has(index),
  )
  const isAligned = layout.isRange && countFilledCells(otherCells) > 1
  return parseTextCells(isAligned ? otherCells : removeIndentation(otherCells), checked === true)
}

/**
 * Reads pasted or shared text as one row per line that has text. It takes linear time and applies
 * no length limit.
 */
export function parseRows(text: string): RowContent[] {
  const grid = splitPastedText(text)
  const layout = getColumnLayout(grid)
  // Above a check column, a line of column labels cannot be a row.
  const hasHeader = layout.checkIndex !== -1 && isKnownHeader(grid[0] ?? [])
  return grid
    .slice(hasHeader ? 1 : 0)
    .map((cells) => (cells.length > 1 ? parseLine(cells, layout) : parseTextCells(cells, false)))
    .filter((row) => row.item !== '')
}
