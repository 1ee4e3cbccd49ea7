import { MAX_ROW_COUNT } from '../limits'
import { countFilledCells, getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, isCheckLabel, parseCheckCell } from './checkColumn'

const CATEGORY_LABEL =
  /^(?:category|categories|group|section|type|room|area|aisle|department|location|kategorie|catégorie|categor[ií]a|категория|カテゴリー?)$/i
const ITEM_LABEL =
  /^(?:(?:item|task|product)(?:s|[ _]?name)?|name|title|description|to[ -]?do|artikel|aufgabe|article|tâche|artículo|tarea|название|項目)$/i

/** The header is among this many leading lines. */
export const HEADER_SEARCH_LINE_COUNT = 12

export function isCategoryLabel(cell: string): boolean {
  return CATEGORY_LABEL.test(cell)
}

export function isItemLabel(cell: string): boolean {
  return ITEM_LABEL.test(cell)
}

/** Tells whether `cells` name at least two of the three columns, which a line of data does not. */
export function isKnownHeader(cells: string[]): boolean {
  return [isCheckLabel, isCategoryLabel, isItemLabel].filter((test) => cells.some(test)).length > 1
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

/** Returns the index of the header among the non-empty lines of `grid`, or -1 if it has none. */
export function findHeaderIndex(grid: CellGrid): number {
  const lines = grid.slice(0, HEADER_SEARCH_LINE_COUNT)
  const knownIndex = lines.findIndex(isKnownHeader)
  const firstIndex = lines.findIndex((cells) => countFilledCells(cells) > 1)
  const firstCells = lines[firstIndex]
  if (!firstCells) {
    // In a single column, a label such as "Title" below the first line is more likely an item.
    return lines.findIndex((cells, index) =>
      index === 0
        ? cells.some(isItemLabel)
        : index < 4 && /^(?:item|task)s?$/i.test(cells.join('')),
    )
  }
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
