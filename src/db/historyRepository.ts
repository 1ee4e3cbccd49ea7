import type { HistoryEntry, HistorySnapshot } from '@/domain/history'
import { MAX_HISTORY_ENTRY_COUNT } from '@/domain/limits'
import type { ClockTime, Timestamp } from '@/domain/localTime'
import type { Queryable, Transaction } from './database'

interface NewHistoryEntry {
  id: string
  tableId: string
  time: ClockTime
  snapshot: HistorySnapshot
}

/** Adds an entry and drops the oldest ones beyond the limit. */
export async function insertHistoryEntry(
  transaction: Transaction,
  { id, tableId, time, snapshot }: NewHistoryEntry,
): Promise<void> {
  const rowCount = 'rowIds' in snapshot ? snapshot.rowIds.length : snapshot.rows.length
  const deletedRow = snapshot.kind === 'deleteRow' ? snapshot.rows[0] : undefined
  const rowText = deletedRow ? deletedRow.item || deletedRow.category : ''
  await transaction.execute(
    `INSERT INTO historyEntries (id, kind, tableId, rowCount, rowText, localTime, createdAt, snapshot)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      snapshot.kind,
      tableId,
      rowCount,
      rowText,
      time.localTime,
      time.timestamp,
      JSON.stringify(snapshot),
    ],
  )
  await transaction.execute(
    `DELETE FROM historyEntries WHERE sequence NOT IN
       (SELECT sequence FROM historyEntries ORDER BY sequence DESC LIMIT ?)`,
    [MAX_HISTORY_ENTRY_COUNT],
  )
  transaction.publishChange({ type: 'history' })
}

/** Returns all entries, newest first. */
export function listHistoryEntries(database: Queryable): Promise<HistoryEntry[]> {
  return database.queryAll(
    `SELECT id, kind, tableId, rowCount, rowText, localTime, createdAt, restoredAt
     FROM historyEntries ORDER BY sequence DESC`,
  )
}

export async function findUnrestoredSnapshot(
  database: Queryable,
  entryId: string,
): Promise<{ tableId: string; snapshot: HistorySnapshot } | null> {
  const [entry] = await database.queryAll<{ tableId: string; snapshot: string }>(
    'SELECT tableId, snapshot FROM historyEntries WHERE id = ? AND restoredAt IS NULL',
    [entryId],
  )
  return entry ? { tableId: entry.tableId, snapshot: JSON.parse(entry.snapshot) } : null
}

export async function markEntryRestored(
  transaction: Transaction,
  entryId: string,
  restoredAt: Timestamp,
): Promise<void> {
  await transaction.execute('UPDATE historyEntries SET restoredAt = ? WHERE id = ?', [
    restoredAt,
    entryId,
  ])
  transaction.publishChange({ type: 'history' })
}
