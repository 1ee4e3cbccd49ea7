import type { Row } from './row'

/** Positions are integers, which pass through JSON and SQLite without rounding. */
export const POSITION_STEP = 2 ** 20

type PositionedRow = Pick<Row, 'id' | 'position'>

function spreadPositions(
  rowIds: readonly string[],
  start: number,
  step: number,
): Map<string, number> {
  return new Map(rowIds.map((rowId, index) => [rowId, start + (index + 1) * step]))
}

/**
 * Returns the positions, by row id, that put `rowIds` at `index` of `rows`, which are in manual
 * order. If the gap there is too small, the result renumbers every row.
 */
export function getInsertPositions(
  rows: readonly PositionedRow[],
  index: number,
  rowIds: readonly string[],
): Map<string, number> {
  const fullGap = (rowIds.length + 1) * POSITION_STEP
  const nextRow = rows[index]
  const start = rows[index - 1]?.position ?? (nextRow ? nextRow.position - fullGap : 0)
  const end = nextRow?.position ?? start + fullGap
  const step = Math.floor((end - start) / (rowIds.length + 1))
  if (step >= 1) return spreadPositions(rowIds, start, step)
  const existingIds = rows.map((row) => row.id)
  const allIds = [...existingIds.slice(0, index), ...rowIds, ...existingIds.slice(index)]
  return spreadPositions(allIds, 0, POSITION_STEP)
}

/** Returns the positions, by row id, that move `rowId` to the index of `targetRowId`. */
export function getMovePositions(
  rows: readonly PositionedRow[],
  rowId: string,
  targetRowId: string,
): Map<string, number> {
  const targetIndex = rows.findIndex((row) => row.id === targetRowId)
  const otherRows = rows.filter((row) => row.id !== rowId)
  const isMissingRow = targetIndex === -1 || otherRows.length === rows.length
  if (isMissingRow || rowId === targetRowId) return new Map()
  return getInsertPositions(otherRows, targetIndex, [rowId])
}
