import { listRestorableTables } from '@/db/deletedRecordRepository'
import { listHistoryEntries } from '@/db/historyRepository'
import { listAllTables } from '@/db/tableRepository'
import type { HistoryEntry } from '@/domain/history'
import { getPurgeThreshold } from '@/domain/purge'
import type { TableDetails } from '@/domain/table'
import { runCommand, type CommandContext } from '@/features/app/commandContext'

export interface HistoryItem extends HistoryEntry {
  table: TableDetails
  /** False for a deleted table whose entry was dropped, or was made on another device. */
  isStored: boolean
}

/** Returns the stored entries, newest first, followed by the other restorable tables. */
export function listHistoryItems(context: CommandContext): Promise<HistoryItem[]> {
  return runCommand(context, async ({ transaction, now }) => {
    const entries = await listHistoryEntries(transaction)
    const deletedTables = await listRestorableTables(transaction, getPurgeThreshold(now.timestamp))
    const tablesById = new Map((await listAllTables(transaction)).map((table) => [table.id, table]))

    const listedTableIds = entries
      .filter((entry) => entry.kind === 'deleteTable' && entry.restoredAt === null)
      .map((entry) => entry.tableId)
    const derivedEntries = deletedTables
      .filter(({ id }) => !listedTableIds.includes(id))
      .map(({ id, deletedAt, rowCount }): HistoryEntry => ({
        id: `${id}/${deletedAt}`,
        kind: 'deleteTable',
        tableId: id,
        rowCount,
        rowText: '',
        localTime: context.clock.toLocalTime(deletedAt),
        createdAt: deletedAt,
        restoredAt: null,
      }))

    return [...entries, ...derivedEntries].flatMap((entry) => {
      const table = tablesById.get(entry.tableId)
      return table ? { ...entry, table, isStored: entries.includes(entry) } : []
    })
  })
}
