/** Returns the items "1" to `rowCount`, of which the first `checkedCount` are checked. */
export function createItems(rowCount: number, checkedCount = 0) {
  return Array.from(
    { length: rowCount },
    (_, index) => `${index + 1}${index < checkedCount ? '*' : ''}`,
  )
}
