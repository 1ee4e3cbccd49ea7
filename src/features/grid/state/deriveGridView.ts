import { assignCategoryColors } from '@/domain/categoryColors'
import type { Row } from '@/domain/row'
import { sortRows } from '@/domain/sortRows'
import type { TableRecord } from '@/domain/table'
import type { EditorState, GridInput, GridView } from './gridState'

type EditedContent = Pick<GridView, 'table' | 'rowsById'>

function applyPendingEdits({ storedContent, pendingEdits }: GridInput): EditedContent {
  let { table } = storedContent
  const rowsById = new Map<string, Row>()
  for (const row of storedContent.rows) rowsById.set(row.id, row)

  for (const { tableChanges, addedRow, rowChanges = [], removedRowId } of pendingEdits) {
    if (tableChanges) table = { ...table, ...tableChanges }
    if (addedRow) rowsById.set(addedRow.id, addedRow)
    if (removedRowId) rowsById.delete(removedRowId)
    for (const [rowId, changes] of rowChanges) {
      const row = rowsById.get(rowId)
      if (row) rowsById.set(rowId, { ...row, ...changes })
    }
  }
  return { table, rowsById }
}

/** Returns the rows in their previous order, or null if a change affects that order. */
function reuseSortOrder({ table, rowsById }: EditedContent, previous?: GridView): Row[] | null {
  const { sortColumn, sortDirection } = table
  if (previous?.sortedRows.length !== rowsById.size) return null
  if (previous.table.sortColumn !== sortColumn || previous.table.sortDirection !== sortDirection)
    return null

  const rows: Row[] = []
  for (const previousRow of previous.sortedRows) {
    const row = rowsById.get(previousRow.id)
    if (row?.position !== previousRow.position) return null
    if (sortColumn !== 'manual' && row[sortColumn] !== previousRow[sortColumn]) return null
    rows.push(row)
  }
  return rows
}

function summarizeCategories(table: TableRecord, rows: Iterable<Row>): GridView['categories'] {
  const rowCounts = new Map<string, number>()
  for (const { category, checked } of rows) {
    const increment = table.hideChecked && checked ? 0 : 1
    if (category !== '') rowCounts.set(category, (rowCounts.get(category) ?? 0) + increment)
  }
  const colors = assignCategoryColors(rowCounts.keys(), table.categoryColors)
  return new Map(
    [...rowCounts].map(([name, rowCount]) => [
      name,
      { rowCount, color: colors.get(name) ?? table.color },
    ]),
  )
}

/** While a cell is edited, the visible rows stay as they are. Added rows follow, then the draft. */
function keepPreviousOrder(
  rowIds: string[],
  editor: EditorState,
  { rowsById }: EditedContent,
  previous?: GridView,
): string[] {
  const keptRowIds = (previous?.visibleRowIds ?? []).filter(
    (rowId) => rowsById.has(rowId) || (rowId === editor.row.id && !editor.isDraftRow),
  )
  const addedRowIds = rowIds.filter((rowId) => !previous?.rowsById.has(rowId))
  return [...new Set([...keptRowIds, ...addedRowIds, editor.row.id])]
}

function isSameList(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index])
}

/** `visibleRowIds` keeps its identity while it is unchanged, so that the list does not render. */
export function deriveGridView(input: GridInput, previous?: GridView): GridView {
  const { editor, markedRowId, recentlyCheckedRowIds } = input
  const content = applyPendingEdits(input)
  const { table, rowsById } = content
  const sortedRows = reuseSortOrder(content, previous) ?? sortRows([...rowsById.values()], table)
  const categories = summarizeCategories(table, rowsById.values())

  const isFilterValid = table.filterCategory !== null && categories.has(table.filterCategory)
  const filterCategory = isFilterValid ? table.filterCategory : null
  const filteredRows = isFilterValid
    ? sortedRows.filter((row) => row.category === filterCategory)
    : sortedRows
  const isHidden = (row: Row): boolean =>
    table.hideChecked &&
    row.checked &&
    row.id !== markedRowId &&
    !recentlyCheckedRowIds.includes(row.id)
  const rowIds = filteredRows.filter((row) => !isHidden(row)).map((row) => row.id)
  const visibleRowIds = editor ? keepPreviousOrder(rowIds, editor, content, previous) : rowIds

  return {
    table,
    rowsById,
    sortedRows,
    isManualOrder: table.sortColumn === 'manual',
    categories,
    filterCategory,
    visibleRowIds:
      previous && isSameList(previous.visibleRowIds, visibleRowIds)
        ? previous.visibleRowIds
        : visibleRowIds,
    hiddenRowCount: filteredRows.length - rowIds.length,
    checkedCount: sortedRows.filter((row) => row.checked).length,
    totalCount: sortedRows.length,
  }
}
