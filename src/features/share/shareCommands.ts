import type { RowContent } from '@/domain/row'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { insertRows, type InsertionResult } from '@/features/grid/insertRows'
import { insertTable } from '@/features/tables/tableCommands'

/** An existing table, or a new one when `id` is absent. */
export interface Destination {
  id?: string
  name: string
}

interface IntakeResult extends InsertionResult {
  tableId: string
  firstRowId: string
}

/** Appends the rows that fit. A new table is created in the same transaction. */
export function addSharedRows(
  context: CommandContext,
  destination: Destination,
  rows: readonly RowContent[],
): Promise<IntakeResult> {
  return runCommand(context, async (scope) => {
    const tableId = destination.id ?? (await insertTable(scope, { name: destination.name }))
    const firstRowId = scope.generateId()
    const result = await insertRows(scope, {
      tableId,
      rows: rows.map((row, index) => (index === 0 ? { ...row, id: firstRowId } : row)),
    })
    return { ...result, tableId, firstRowId }
  })
}
