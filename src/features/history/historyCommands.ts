import { findUnrestoredSnapshot, markEntryRestored } from '@/db/historyRepository'
import { saveTable } from '@/db/tableRepository'
import type { HistorySnapshot } from '@/domain/history'
import { isLive } from '@/domain/row'
import { updateTableRecord } from '@/domain/table'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { writeChecks, writeRows } from '@/features/grid/writeRows'
import { loadTableForWrite, type WritableTable } from '@/features/tables/loadTableForWrite'
import { mergeIntoDatabase } from '@/features/tables/mergeIntoDatabase'

async function undeleteTable(scope: CommandScope, tableId: string): Promise<WritableTable> {
  const target = await loadTableForWrite(scope, tableId)
  if (isLive(target.table)) return target
  const liveTable = updateTableRecord(target.table, { deletedAt: null }, scope.now.timestamp)
  await saveTable(scope.transaction, liveTable)
  // Loading it again records a reset that became due while the table was deleted.
  return loadTableForWrite(scope, tableId)
}

/** Every kind of snapshot also restores its table, so that the result is visible. */
async function restoreSnapshot(
  scope: CommandScope,
  tableId: string,
  snapshot: HistorySnapshot,
): Promise<void> {
  if ('rowIds' in snapshot) {
    await writeChecks(scope, await undeleteTable(scope, tableId), snapshot.rowIds, true)
    return
  }
  // The snapshot merges with its original timestamps, so it never overwrites a later edit.
  await mergeIntoDatabase(scope, snapshot)
  const { table } = await undeleteTable(scope, tableId)
  if (snapshot.kind === 'deleteRow') {
    const rowIds = snapshot.rows.map((row) => row.id)
    await writeRows(scope, table, rowIds, () => ({ deletedAt: null }))
  }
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
      await restoreSnapshot(scope, entry.tableId, entry.snapshot)
      await markEntryRestored(scope.transaction, entryId, scope.now.timestamp)
    }
  })
}

/** Restores a deleted table that has no History entry on this device. */
export async function restoreTable(context: CommandContext, tableId: string): Promise<void> {
  await runCommand(context, (scope) => undeleteTable(scope, tableId))
}
