/** Lines of trimmed cells. The lines may differ in length. */
export type CellGrid = string[][]

export function countFilledCells(cells: string[]): number {
  return cells.reduce((count, cell) => (cell === '' ? count : count + 1), 0)
}

export function joinCells(cells: string[]): string {
  return cells.filter((cell) => cell !== '').join(' ')
}

/** Maps the index of each column that has text to its non-empty cells, from left to right. */
export function getFilledColumns(grid: CellGrid): Map<number, string[]> {
  const columns = new Map<number, string[]>()
  for (const cells of grid) {
    cells.forEach((cell, columnIndex) => {
      if (cell === '') return
      const column = columns.get(columnIndex)
      if (column) column.push(cell)
      else columns.set(columnIndex, [cell])
    })
  }
  return new Map([...columns].sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex))
}
