import { listPurgeableTableIds } from '@/db/deletedRecordRepository'
import { readTableDocument, saveTableDocument } from '@/db/documentRepository'
import { removeExpiredEntries } from '@/db/historyRepository'
import { getPurgeThreshold, purgeDocument } from '@/domain/purge'
import { INITIAL_LOCAL_STATE } from '@/domain/table'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'

async function purgeTable(scope: CommandScope, tableId: string): Promise<void> {
  const { transaction, now } = scope
  const { table } = await loadTableForWrite(scope, tableId)
  const stored = await readTableDocument(transaction, table)
  const threshold = getPurgeThreshold(now.timestamp)
  // The local state holds category names, which are content too.
  const isTableExpired = table.deletedAt !== null && table.deletedAt < threshold
  const localState = isTableExpired ? INITIAL_LOCAL_STATE : table
  const purged = purgeDocument(stored, now.timestamp)
  await saveTableDocument(transaction, { localState, rows: stored.rows }, purged)
  await removeExpiredEntries(transaction, tableId, threshold)
}

/**
 * Replaces the records whose retention period has ended with tombstones, and removes their History
 * entries. Sync passes the tables that it could not merge as `skippedTableIds`.
 */
export function purgeExpiredRecords(
  context: CommandContext,
  skippedTableIds: readonly string[] = [],
): Promise<void> {
  return runCommand(context, async (scope) => {
    const threshold = getPurgeThreshold(scope.now.timestamp)
    for (const tableId of await listPurgeableTableIds(scope.transaction, threshold)) {
      if (!skippedTableIds.includes(tableId)) await purgeTable(scope, tableId)
    }
  })
}
