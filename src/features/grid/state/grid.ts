import { createStore, type StoreApi } from 'zustand/vanilla'
import type { CommandContext } from '@/features/app/commandContext'
import type { TableContent } from '@/features/tables/tableQueries'
import { deriveGridView } from './deriveGridView'
import type { GridInput, GridState, PendingEdit } from './gridState'

/** One open table. Its state lives outside the list's cells, which are recycled. */
export interface Grid {
  context: CommandContext
  tableId: string
  store: StoreApi<GridState>
}

export function createGrid(context: CommandContext, storedContent: TableContent): Grid {
  const input: GridInput = {
    storedContent,
    pendingEdits: [],
    editor: null,
    recentlyCheckedRowIds: [],
    markedRowId: null,
  }
  const store = createStore<GridState>(() => ({
    ...input,
    view: deriveGridView(input),
    editorFrame: null,
    swipeFrame: null,
    drag: null,
    viewportHeight: 0,
    sheet: null,
    pendingPaste: null,
  }))
  return { context, tableId: storedContent.table.id, store }
}

/** Changes the grid's input and derives its view again. */
export function updateGrid({ store }: Grid, changes: Partial<GridInput>): void {
  store.setState((state) => ({
    ...changes,
    view: deriveGridView({ ...state, ...changes }, state.view),
  }))
}

/**
 * Shows `edit` until `write` settles. By then a successful write has reached `storedContent`, and
 * a failed one has not, which reverts the screen.
 */
export async function showPendingEdit<Result>(
  grid: Grid,
  edit: PendingEdit,
  write: Promise<Result>,
): Promise<Result> {
  const getPendingEdits = (): PendingEdit[] => grid.store.getState().pendingEdits
  updateGrid(grid, { pendingEdits: [...getPendingEdits(), edit] })
  try {
    return await write
  } finally {
    updateGrid(grid, { pendingEdits: getPendingEdits().filter((other) => other !== edit) })
  }
}
