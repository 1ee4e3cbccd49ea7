import { readTableDocument } from '@/db/documentRepository'
import { insertHistoryEntry } from '@/db/historyRepository'
import { listRows } from '@/db/rowRepository'
import { saveTable } from '@/db/tableRepository'
import type { Schedule } from '@/domain/resetSchedule'
import { createStoredSchedule, getResetState } from '@/domain/resetState'
import { isLive, type RowContent } from '@/domain/row'
import {
  createDefaultTable,
  INITIAL_LOCAL_STATE,
  updateTableRecord,
  type TableValues,
} from '@/domain/table'
import { normalizeTableText } from '@/domain/text'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { insertRows } from '@/features/grid/insertRows'
import { loadTableForWrite } from './loadTableForWrite'

type EditableValues = Partial<Omit<TableValues, 'schedule' | 'deletedAt'>>

export type TableChanges = EditableValues & { filterCategory?: string | null }

export interface NewTable extends EditableValues {
  name: string
  schedule?: Schedule
  rows?: readonly RowContent[]
}

/** Creates a table with the rows that fit within the row limit, and returns its id. */
export async function insertTable(
  scope: CommandScope,
  { schedule, rows = [], ...values }: NewTable,
): Promise<string> {
  const { transaction, now, generateId } = scope
  const table = { ...createDefaultTable(generateId(), now.timestamp), ...INITIAL_LOCAL_STATE }
  const changes = {
    ...normalizeTableText(values),
    schedule: schedule && createStoredSchedule(schedule, getResetState(table, now.localTime)),
    deletedAt: null,
  }
  await saveTable(transaction, updateTableRecord(table, changes, now.timestamp))
  await insertRows(scope, { tableId: table.id, rows })
  return table.id
}

export function createTable(context: CommandContext, newTable: NewTable): Promise<string> {
  return runCommand(context, (scope) => insertTable(scope, newTable))
}

export function updateTable(
  context: CommandContext,
  tableId: string,
  changes: TableChanges,
): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table } = await loadTableForWrite(scope, tableId)
    const { filterCategory = table.filterCategory } = changes
    const updatedTable = updateTableRecord(table, normalizeTableText(changes), scope.now.timestamp)
    await saveTable(scope.transaction, { ...updatedTable, filterCategory })
  })
}

/** Copies a table with new ids, its current checks and its schedule. Returns the copy's id. */
export function duplicateTable(
  context: CommandContext,
  tableId: string,
  name: string,
): Promise<string> {
  return runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    const rows = await listRows(scope.transaction, tableId, resetState)
    return insertTable(scope, { ...table, name, rows: rows.map(({ id, ...content }) => content) })
  })
}

/** Returns the id of the History entry, or null if the table was already deleted. */
export function deleteTable(context: CommandContext, tableId: string): Promise<string | null> {
  return runCommand(context, async (scope) => {
    const { transaction, now } = scope
    const { table } = await loadTableForWrite(scope, tableId)
    if (!isLive(table)) return null
    const stored = await readTableDocument(transaction, table)
    await saveTable(
      transaction,
      updateTableRecord(table, { deletedAt: now.timestamp }, now.timestamp),
    )
    const id = scope.generateId()
    const snapshot = {
      kind: 'deleteTable',
      table: stored.table,
      rows: stored.rows.filter(isLive),
    } as const
    await insertHistoryEntry(transaction, { id, tableId, time: now, snapshot })
    return id
  })
}
