import { MAX_ROW_COUNT } from '../limits'
import type { RowContent } from '../row'
import { truncateText } from '../text'
import { countFilledCells, joinCells, type CellGrid } from './cellGrid'
import { isUnfinishedStatus, parseCheckCell } from './checkColumn'
import { FileError } from './FileError'
import { findCheckIndex, getColumnRoles, type ColumnRoles } from './gridColumns'
import { findHeaderIndex } from './gridHeader'
import { parseListItem } from './listMarkers'
import type { FileContent } from './tableContent'

const SEPARATOR_LINE = /^-*$/
const TOTAL_LINE = /^(?:grand )?totals?:? [\d.,$€£ ]+$/i
const MAX_EXCERPT_LENGTH = 40
const EXPORT_ROLES: ColumnRoles = { checkIndex: 0, categoryIndex: 1, itemIndex: 2, idIndex: -1 }

function parseCheck(cell: string, item: string): boolean {
  const checked = isUnfinishedStatus(cell) ? false : parseCheckCell(cell)
  if (checked !== null) return checked
  throw new FileError({
    code: 'unknownCheckValue',
    value: truncateText(cell, MAX_EXCERPT_LENGTH),
    item: truncateText(item, MAX_EXCERPT_LENGTH),
  })
}

/** Extra columns join the item. Throws a FileError if a row has an unknown check value. */
export function parseGridLine(cells: string[], roles: ColumnRoles): RowContent {
  const checkCell = cells[roles.checkIndex] ?? ''
  // A line of text alone starts in the first column, whichever role that column has.
  const isLoneText =
    checkCell === ''
      ? cells.length === 1
      : countFilledCells(cells) === 1 && parseCheckCell(checkCell) === null
  if (isLoneText) {
    const { checked, text } = parseListItem(joinCells(cells))
    return { checked, category: '', item: text }
  }

  const otherIndexes = [roles.checkIndex, roles.categoryIndex, roles.idIndex]
  const item = joinCells(cells.filter((_, index) => !otherIndexes.includes(index)))
  return { checked: parseCheck(checkCell, item), category: cells[roles.categoryIndex] ?? '', item }
}

/** Removes the comments, and one title followed by an empty line, above the first full line. */
function removePreamble(grid: CellGrid): CellGrid {
  const startIndex = grid.findIndex((cells) => countFilledCells(cells) > 1)
  if (startIndex === -1) return grid
  const lines = grid.slice(0, startIndex).map(joinCells)
  const titleCount = lines.filter((line) => line !== '' && !line.startsWith('# ')).length
  const hasTitle = titleCount === 1 && grid[0]?.[0] !== '' && lines.at(-1) === ''
  return titleCount === 0 || hasTitle ? grid.slice(startIndex) : grid
}

/**
 * Under the header of an export, the position decides, whatever the user named the text columns.
 * If another program wrote the file, "Item" as the first of them means that the order differs.
 */
function hasExportColumns([checkLabel, ...labels]: string[], isExport: boolean): boolean {
  const isItemFirst = !isExport && /^items?$/i.test(labels[0] ?? '')
  return checkLabel === 'checked' && labels.length === 2 && !isItemFirst
}

/** Reads the `lines` under `header`, which may be empty. */
export function parseGridBody(header: string[], lines: CellGrid, isExport = false): FileContent {
  // A sheet that is laid out for printing repeats its header.
  const body = lines.filter((cells) => cells.some((cell, index) => cell !== header[index]))
  const sample = body.slice(0, MAX_ROW_COUNT)
  const roles = hasExportColumns(header, isExport)
    ? EXPORT_ROLES
    : getColumnRoles(header, sample, findCheckIndex(header, sample))
  return {
    categoryLabel: header[roles.categoryIndex],
    itemLabel: header[roles.itemIndex],
    rows: body.map((cells) => parseGridLine(cells, roles)),
  }
}

/** Reads spreadsheet cells, without the lines above the header and a final total. */
export function parseGrid(grid: CellGrid, isExport = false): FileContent {
  const lines = removePreamble(grid).filter((cells) => !SEPARATOR_LINE.test(cells.join('')))
  if (TOTAL_LINE.test(joinCells(lines.at(-1) ?? []))) lines.pop()
  const headerIndex = findHeaderIndex(lines)
  return parseGridBody(lines[headerIndex] ?? [], lines.slice(headerIndex + 1), isExport)
}
