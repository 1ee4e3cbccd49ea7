import { MAX_ROW_COUNT } from '../limits'
import { countFilledCells, getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, parseCheckCell } from './checkColumn'
import { isCategoryLabel, isCheckLabel, isItemLabel, isSpecificLabel } from './columnLabels'

/** The header is among this many leading lines. */
const HEADER_SEARCH_LINE_COUNT = 12

const CHECK_MARK = /^[✓✔☑✅]\ufe0f?$/

/** Tells whether `cells` name at least two of the three columns. */
export function isKnownHeader(cells: string[]): boolean {
  const labelTests = [isCheckLabel, isCategoryLabel, isItemLabel]
  if (labelTests.filter((isLabel) => cells.some(isLabel)).length > 1) return true
  // Spreadsheet templates label the check column with a check mark, which is also a check value.
  return (
    cells.some((cell) => CHECK_MARK.test(cell)) &&
    cells.some((cell) => /^(?:item|task)$/i.test(cell))
  )
}

/** The lines above a header are skipped, so a header below line 1 needs a specific label. */
export function findKnownHeaderIndex(grid: CellGrid): number {
  return grid
    .slice(0, HEADER_SEARCH_LINE_COUNT)
    .findIndex(
      (cells, index) => isKnownHeader(cells) && (index === 0 || cells.some(isSpecificLabel)),
    )
}

/** Tells whether `cell` is the label of a check column whose non-empty cells are `column`. */
function isLabelOfChecks(cell: string, column: string[]): boolean {
  const hasChecks = getCheckValueRatio(column) === 1
  if (parseCheckCell(cell) === null) return isCheckLabel(cell) || (hasChecks && !/^\d/.test(cell))
  // "Done" is a label above "yes" and "no", but a value above "Done" and "Not done".
  return (
    isCheckLabel(cell) && hasChecks && !column.some((value) => /done|check|complet/i.test(value))
  )
}

/** In a single column, only one title line can be told apart from the items. */
function findSingleColumnHeaderIndex([firstCells = [], secondCells = []]: CellGrid): number {
  if (firstCells.some(isItemLabel)) return 0
  return /^(?:item|task)s?$/i.test(secondCells.join('')) ? 1 : -1
}

/** Returns the index of the header among the non-empty lines of `grid`, or -1 if it has none. */
export function findHeaderIndex(grid: CellGrid): number {
  const lines = grid.slice(0, HEADER_SEARCH_LINE_COUNT)
  const firstIndex = lines.findIndex((cells) => countFilledCells(cells) > 1)
  const firstCells = lines[firstIndex]
  if (!firstCells) return findSingleColumnHeaderIndex(lines)
  const knownIndex = findKnownHeaderIndex(lines)
  // An export starts with its header, even if one of its rows reads like another.
  if (knownIndex !== -1 && firstCells[0] !== 'checked') return knownIndex
  const columns = getFilledColumns(grid.slice(firstIndex + 1, MAX_ROW_COUNT))
  const hasLabel = firstCells.some(
    (cell, index) =>
      isItemLabel(cell) ||
      /^(?:category|checked)$/i.test(cell) ||
      isLabelOfChecks(cell, columns.get(index) ?? []),
  )
  return hasLabel ? firstIndex : -1
}
