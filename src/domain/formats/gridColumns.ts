import { getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, isCheckLabel, isUnfinishedStatus, parseCheckCell } from './checkColumn'
import { FileError } from './FileError'
import { isCategoryLabel, isItemLabel } from './gridHeader'

/** Column indexes. -1 means that the grid has no such column. */
export interface ColumnRoles {
  checkIndex: number
  categoryIndex: number
  itemIndex: number
  /** A column of row numbers or ids, which is not imported. */
  idIndex: number
}

const ID_LABEL = /^(?:#|id|no\.?|nr\.?|index|row)$/i
const NUMBER = /^[\d.,]+$/

/** In an export the position decides, whatever the user named the two text columns. */
function isExportHeader([checkLabel, ...labels]: string[]): boolean {
  const isReordered = /^item,category$/i.test(labels.join())
  return checkLabel === 'checked' && labels.length === 2 && !isReordered
}

function isCheckCandidate(label: string, cells: string[]): boolean {
  if (isCategoryLabel(label) || isItemLabel(label)) return false
  if (/^(?:check|status)$/i.test(label)) return cells.some((cell) => parseCheckCell(cell) !== null)
  return getCheckValueRatio(cells.filter((cell) => !isUnfinishedStatus(cell))) > 0.5
}

function findCheckIndex(header: string[], columns: Map<number, string[]>): number {
  const labeledIndex = header.findIndex(isCheckLabel)
  if (labeledIndex !== -1 || columns.size < 2) return labeledIndex
  const candidates = [...columns].filter(([index, cells]) =>
    isCheckCandidate(header[index] ?? '', cells),
  )
  if (candidates.length > 1) throw new FileError({ code: 'ambiguousCheckColumn' })
  return candidates[0]?.[0] ?? -1
}

function findIdIndex(header: string[], body: CellGrid): number {
  const hasUnlabeledNumbers = header[0] === '' && body.every(([cell = '']) => NUMBER.test(cell))
  return hasUnlabeledNumbers ? 0 : header.findIndex((label) => ID_LABEL.test(label))
}

/** Beside "Item" or "Task", a label such as "Name" belongs to another column. */
function findLabeledItemIndex(header: string[]): number {
  const index = header.findIndex((label) => /^(?:item|task)s?$/i.test(label))
  return index === -1 ? header.findIndex(isItemLabel) : index
}

/** Assigns roles by the labels of `header`, which may be empty, and then by content and position. */
export function getColumnRoles(header: string[], body: CellGrid): ColumnRoles {
  if (isExportHeader(header)) return { checkIndex: 0, categoryIndex: 1, itemIndex: 2, idIndex: -1 }

  const columns = getFilledColumns(body)
  const checkIndex = findCheckIndex(header, columns)
  const idIndex = findIdIndex(header, body)
  const textIndexes = [...columns]
    .filter(([, cells]) => !cells.every((cell) => NUMBER.test(cell)))
    .map(([index]) => index)
    .filter((index) => index !== checkIndex && index !== idIndex)
  const [firstIndex = -1, secondIndex = -1] = textIndexes

  let itemIndex = findLabeledItemIndex(header)
  let categoryIndex = header.findIndex(isCategoryLabel)
  if (categoryIndex === -1 && secondIndex !== -1 && firstIndex !== itemIndex) {
    categoryIndex = firstIndex
  }
  if (itemIndex === -1) itemIndex = firstIndex === categoryIndex ? secondIndex : firstIndex
  return { checkIndex, categoryIndex, itemIndex, idIndex }
}
