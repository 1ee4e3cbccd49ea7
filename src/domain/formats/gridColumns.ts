import { getFilledColumns, type CellGrid } from './cellGrid'
import { getCheckValueRatio, isCheckLabel } from './checkColumn'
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

function findCheckIndex(header: string[], columns: Map<number, string[]>): number {
  const labeledIndex = header.findIndex(isCheckLabel)
  if (labeledIndex !== -1 || columns.size < 2) return labeledIndex
  const match = [...columns].find(([index, cells]) => {
    const label = header[index] ?? ''
    if (isCategoryLabel(label) || isItemLabel(label)) return false
    return getCheckValueRatio(cells) > (/^status$/i.test(label) ? 0 : 0.5)
  })
  return match?.[0] ?? -1
}

/** Assigns roles by the labels of `header`, which may be empty, and then by content and position. */
export function getColumnRoles(header: string[], body: CellGrid): ColumnRoles {
  if (isExportHeader(header)) return { checkIndex: 0, categoryIndex: 1, itemIndex: 2, idIndex: -1 }

  const columns = getFilledColumns(body)
  const checkIndex = findCheckIndex(header, columns)
  const idIndex = header.findIndex((label) => ID_LABEL.test(label))
  const textIndexes = [...columns]
    .filter(([, cells]) => !cells.every((cell) => NUMBER.test(cell)))
    .map(([index]) => index)
    .filter((index) => index !== checkIndex && index !== idIndex)
  const [firstIndex = -1, secondIndex = -1] = textIndexes

  let itemIndex = header.findIndex(isItemLabel)
  let categoryIndex = header.findIndex(isCategoryLabel)
  if (categoryIndex === -1 && secondIndex !== -1 && firstIndex !== itemIndex) {
    categoryIndex = firstIndex
  }
  if (itemIndex === -1) itemIndex = firstIndex === categoryIndex ? secondIndex : firstIndex
  return { checkIndex, categoryIndex, itemIndex, idIndex }
}
