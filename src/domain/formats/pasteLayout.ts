import { countFilledCells, getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, parseCheckCell } from './checkColumn'
import { isCheckLabel, isQuantityLabel } from './columnLabels'

export interface PasteLayout {
  /** The column that holds only check values, apart from its label, or -1. */
  checkIndex: number
  /** The indexes of the columns that have text. */
  filledIndexes: Set<number>
  /** In a spreadsheet range a leading tab is an empty cell. In a note it is indentation. */
  isRange: boolean
}

/** `cells` are the column's non-empty cells. `topCell` is its cell in the first line. */
function isCheckColumn(cells: string[], topCell: string): boolean {
  if (parseCheckCell(topCell) !== null) return getCheckValueRatio(cells) === 1
  const hasLabel = isCheckLabel(topCell) || (cells.length > 2 && !isQuantityLabel(topCell))
  return hasLabel && getCheckValueRatio(cells.slice(1)) === 1
}

/** Derives the layout from the lines of `grid` that have several non-empty cells. */
export function getPasteLayout(grid: CellGrid): PasteLayout {
  const lines = grid.filter((cells) => countFilledCells(cells) > 1)
  const [topCells = []] = lines
  const columns = getFilledColumns(lines)
  const checkIndexes = [...columns]
    .filter(([index, cells]) => isCheckColumn(cells, topCells[index] ?? ''))
    .map(([index]) => index)
  const labeledIndex = checkIndexes.find((index) => isCheckLabel(topCells[index] ?? ''))
  return {
    checkIndex: labeledIndex ?? checkIndexes[0] ?? -1,
    filledIndexes: new Set(columns.keys()),
    isRange: lines.every((cells) => cells.length === topCells.length),
  }
}
