import { readTableDocument, saveTableDocument } from '@/db/documentRepository'
import { findUnrestoredSnapshot, markEntryRestored } from '@/db/historyRepository'
import { saveTable } from '@/db/tableRepository'
import { mergeDocuments } from '@/domain/merge'
import { updateRowRecord } from '@/domain/row'
import { updateTableRecord, type TableDocument, type TableRecord } from '@/domain/table'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { writeChecks } from '@/features/grid/writeRows'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'

/** The snapshot merges with its original timestamps, so it never overwrites a later edit. */
async function restoreDeletion(
  { transaction, now }: CommandScope,
  table: TableRecord,
  snapshot: TableDocument,
  rowIds: string[],
): Promise<void> {
  const stored = await readTableDocument(transaction, table)
  const merged = mergeDocuments(stored, snapshot)
  await saveTableDocument(
    transaction,
    { localState: table, rows: stored.rows },
    {
      table: updateTableRecord(merged.table, { deletedAt: null }, now.timestamp),
      rows: merged.rows.map((row) =>
        rowIds.includes(row.id) ? updateRowRecord(row, { deletedAt: null }, now.timestamp) : row,
      ),
    },
  )
}

/** Restores each entry that still exists and is not yet restored. */
export function restoreHistoryEntries(
  context: CommandContext,
  entryIds: readonly string[],
): Promise<void> {
  return runCommand(context, async (scope) => {
    for (const entryId of entryIds) {
      const entry = await findUnrestoredSnapshot(scope.transaction, entryId)
      if (!entry) continue
      const { snapshot } = entry
      const target = await loadTableForWrite(scope, entry.tableId)
      if ('rowIds' in snapshot) {
        await writeChecks(scope, target, snapshot.rowIds, true)
      } else {
        const rowIds = snapshot.kind === 'deleteRow' ? snapshot.rows.map((row) => row.id) : []
        await restoreDeletion(scope, target.table, snapshot, rowIds)
      }
      await markEntryRestored(scope.transaction, entryId, scope.now.timestamp)
    }
  })
}

/** Restores a deleted table that has no History entry on this device. */
export function restoreTable(context: CommandContext, tableId: string): Promise<void> {
  return runCommand(context, async (scope) => {
    const { table } = await loadTableForWrite(scope, tableId)
    await saveTable(
      scope.transaction,
      updateTableRecord(table, { deletedAt: null }, scope.now.timestamp),
    )
  })
}
