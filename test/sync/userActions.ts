import { listLiveTables } from '@/db/tableRepository'
import { RESET_MODES } from '@/domain/resetSchedule'
import type { Row } from '@/domain/row'
import {
  addRows,
  clearChecks,
  deleteRow,
  moveRow,
  setCellText,
  setRowsChecked,
} from '@/features/grid/rowCommands'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { setSchedule } from '@/features/reset/resetCommands'
import { deleteTable, updateTable } from '@/features/tables/tableCommands'
import { loadTableContent } from '@/features/tables/tableQueries'
import { createDailySchedule, parseRowNotation, seedTable } from '../tableHelpers'
import type { SyncDevice } from './syncDevice'

interface ActionInput {
  /** Selects the table, row or History entry among those that the device shows. */
  choice: number
  /** Unique within a simulation. */
  text: string
}

type UserAction<Target = unknown> = (
  device: SyncDevice,
  input: ActionInput & Target,
) => Promise<unknown>

export function chooseItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length]
}

function createTableAction(action: UserAction<{ tableId: string }>): UserAction {
  return async (device, { choice, text }) => {
    const tables = await listLiveTables(device.database)
    const tableId = chooseItem(tables, choice)?.id
    if (tableId) await action(device, { tableId, text, choice: Math.floor(choice / tables.length) })
  }
}

function createRowAction(action: UserAction<{ tableId: string; row: Row; rows: Row[] }>) {
  return createTableAction(async (device, input) => {
    const { rows } = await loadTableContent(device, input.tableId)
    const row = chooseItem(rows, input.choice)
    if (row) await action(device, { ...input, row, rows })
  })
}

/** What a user can do on one device. An action without a target does nothing. */
export const USER_ACTIONS: Record<string, UserAction> = {
  createTable: (device, { text }) => seedTable(device, text, [text]),
  renameTable: createTableAction((device, { tableId, text }) =>
    updateTable(device, tableId, { name: text }),
  ),
  deleteTable: createTableAction((device, { tableId }) => deleteTable(device, tableId)),
  setSchedule: createTableAction((device, { tableId, choice }) =>
    setSchedule(device, tableId, {
      ...createDailySchedule(`0${choice % 9}:00`),
      mode: chooseItem(RESET_MODES, choice),
    }),
  ),
  clearChecks: createTableAction((device, { tableId }) => clearChecks(device, { tableId })),
  addRow: createTableAction((device, { tableId, text }) =>
    addRows(device, { tableId, rows: [parseRowNotation(text)] }),
  ),
  editItem: createRowAction((device, { tableId, row, text }) =>
    setCellText(device, { tableId, rowId: row.id, column: 'item', text }),
  ),
  editCategory: createRowAction((device, { tableId, row, text }) =>
    setCellText(device, { tableId, rowId: row.id, column: 'category', text }),
  ),
  toggleCheck: createRowAction((device, { tableId, row }) =>
    setRowsChecked(device, { tableId, rowIds: [row.id], checked: !row.checked }),
  ),
  moveRow: createRowAction((device, { tableId, row, rows }) =>
    moveRow(device, { tableId, rowId: row.id, targetRowId: rows[0].id }),
  ),
  deleteRow: createRowAction((device, { tableId, row }) =>
    deleteRow(device, { tableId, rowId: row.id }),
  ),
  restoreEntry: async (device, { choice }) => {
    const entries = await device.database.queryAll<{ id: string }>(
      'SELECT id FROM historyEntries WHERE restoredAt IS NULL',
    )
    const entry = chooseItem(entries, choice)
    if (entry) await restoreHistoryEntries(device, [entry.id])
  },
}
