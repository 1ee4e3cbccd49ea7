import { useIsFocused, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Screen } from '@/components/ui/Screen'
import { editDraftRow } from './editor/editorActions'
import type { Grid } from './state/grid'
import { GridContext } from './state/useGrid'
import { useOpenGrid } from './state/useOpenGrid'
import { markRow } from './state/viewActions'
import { TableRemovedScreen } from './TableRemovedScreen'
import { TableView } from './TableView'

type TableParams = { tableId: string; rowId?: string; focus?: 'first' }

function applyParams(grid: Grid, { rowId, focus }: TableParams): void {
  if (rowId) markRow(grid, rowId)
  if (focus === 'first' && grid.store.getState().view.totalCount === 0) editDraftRow(grid)
}

function OpenTable(params: TableParams): ReactNode {
  const grid = useOpenGrid(params.tableId, (newGrid) => applyParams(newGrid, params))
  const isFocused = useIsFocused()

  // After the menu's Delete, the screen is already closing and has nothing to explain.
  if (grid === null && isFocused) return <TableRemovedScreen />
  if (!grid) return <Screen>{null}</Screen>
  return (
    <GridContext value={grid}>
      <TableView />
    </GridContext>
  )
}

export function TableScreen(): ReactNode {
  const { tableId, rowId, focus } = useLocalSearchParams<TableParams>()
  return <OpenTable key={`${tableId}/${rowId}`} tableId={tableId} rowId={rowId} focus={focus} />
}
