import { getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, isUnfinishedStatus, parseCheckCell } from './checkColumn'
import {
  isCategoryLabel,
  isCheckLabel,
  isIdLabel,
  isItemLabel,
  isQuantityLabel,
  isSpecificLabel,
} from './columnLabels'
import { FileError } from './FileError'

/** Column indexes. -1 means that the grid has no such column. */
export interface ColumnRoles {
  checkIndex: number
  categoryIndex: number
  itemIndex: number
  /** A column of row numbers or ids, which is not imported. */
  idIndex: number
}

const NUMBER = /^(?:[$€£¥] ?)?[\d.,]+(?:\s?[$€£¥])?$/

function isCheckCandidate(label: string, cells: string[]): boolean {
  if (isCategoryLabel(label) || isItemLabel(label) || isQuantityLabel(label)) return false
  if (/^(?:check|status)$/i.test(label)) {
    return cells.every(isUnfinishedStatus) || cells.some((cell) => parseCheckCell(cell) !== null)
  }
  return getCheckValueRatio(cells.filter((cell) => !isUnfinishedStatus(cell))) > 0.5
}

/** Returns -1 if no column holds checks. Throws a FileError if several unlabeled columns could. */
export function findCheckIndex(header: string[], body: CellGrid): number {
  const columns = getFilledColumns(body)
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
  return hasUnlabeledNumbers ? 0 : header.findIndex(isIdLabel)
}

/** Beside "Item" or "Category", a label such as "Name" or "Type" belongs to another column. */
function findLabelIndex(header: string[], isLabel: (cell: string) => boolean): number {
  const index = header.findIndex((cell) => isLabel(cell) && isSpecificLabel(cell))
  return index === -1 ? header.findIndex(isLabel) : index
}

/** Assigns roles by the labels of `header`, which may be empty, and then by content and position. */
export function getColumnRoles(header: string[], body: CellGrid, checkIndex: number): ColumnRoles {
  const idIndex = findIdIndex(header, body)
  const [firstIndex = -1, secondIndex = -1] = [...getFilledColumns(body)]
    .filter(([, cells]) => !cells.every((cell) => NUMBER.test(cell)))
    .map(([index]) => index)
    .filter((index) => index !== checkIndex && index !== idIndex)
    .filter((index) => !isQuantityLabel(header[index] ?? ''))

  let itemIndex = findLabelIndex(header, isItemLabel)
  let categoryIndex = findLabelIndex(header, isCategoryLabel)
  if (categoryIndex === -1 && secondIndex !== -1 && firstIndex !== itemIndex) {
    categoryIndex = firstIndex
  }
  if (itemIndex === -1) itemIndex = firstIndex === categoryIndex ? secondIndex : firstIndex
  return { checkIndex, categoryIndex, itemIndex, idIndex }
}
