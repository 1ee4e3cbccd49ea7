import { listPurgeableTableIds } from '@/db/deletedRecordRepository'
import { readTableDocument, saveTableDocument } from '@/db/documentRepository'
import { removeExpiredEntries } from '@/db/historyRepository'
import { getPurgeThreshold, purgeDocument } from '@/domain/purge'
import type { LocalTableState } from '@/domain/table'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'

/** The local state names categories, which are content of the rows that have them. */
function retainCategories(state: LocalTableState, categories: Set<string | null>): LocalTableState {
  return {
    ...state,
    categoryColors: state.categoryColors.filter(([category]) => categories.has(category)),
    filterCategory: categories.has(state.filterCategory) ? state.filterCategory : null,
  }
}

async function purgeTable(scope: CommandScope, tableId: string): Promise<void> {
  const { transaction, now } = scope
  const { table } = await loadTableForWrite(scope, tableId)
  const stored = await readTableDocument(transaction, table)
  const purged = purgeDocument(stored, now.timestamp)
  const localState = retainCategories(table, new Set(purged.rows.map((row) => row.category)))
  await saveTableDocument(transaction, { localState, rows: stored.rows }, purged)
  await removeExpiredEntries(transaction, tableId, getPurgeThreshold(now.timestamp))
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
