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

/**
 * Returns all entries, newest first. A deletion also counts as restored when its record is live
 * again through another entry or another device.
 */
export function listHistoryEntries(database: Queryable): Promise<HistoryEntry[]> {
  return database.queryAll(
    `SELECT id, kind, tableId, rowCount, rowText, localTime, createdAt,
       coalesce(restoredAt, CASE kind
         WHEN 'deleteTable' THEN
           (SELECT deletedAtTimestamp FROM checklistTables
            WHERE id = entry.tableId AND deletedAt IS NULL)
         WHEN 'deleteRow' THEN
           (SELECT deletedAtTimestamp FROM checklistRows
            WHERE tableId = entry.tableId AND id = json_extract(entry.snapshot, '$.rows[0].id')
              AND deletedAt IS NULL)
       END) AS restoredAt
     FROM historyEntries AS entry ORDER BY sequence DESC`,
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

interface UnannouncedReset {
  entryId: string
  tableId: string
  tableName: string
}

/** Returns the unrestored resets of live tables that no snackbar has shown. */
export function listUnannouncedResets(database: Queryable): Promise<UnannouncedReset[]> {
  return database.queryAll(
    `SELECT historyEntries.id AS entryId, tableId, name AS tableName
     FROM historyEntries JOIN checklistTables ON checklistTables.id = tableId
     WHERE kind = 'reset' AND isAnnounced = 0 AND restoredAt IS NULL AND deletedAt IS NULL`,
  )
}

export function markResetsAnnounced(transaction: Transaction): Promise<void> {
  return transaction.execute(
    "UPDATE historyEntries SET isAnnounced = 1 WHERE kind = 'reset' AND isAnnounced = 0",
  )
}

/** Removes the table's deletions made before `threshold`, or all its entries if it expired too. */
export async function removeExpiredEntries(
  transaction: Transaction,
  tableId: string,
  threshold: Timestamp,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM historyEntries WHERE tableId = ? AND (
       (kind IN ('deleteRow', 'deleteTable') AND createdAt < ?)
       OR tableId IN (SELECT id FROM checklistTables WHERE deletedAt < ?))`,
    [tableId, threshold, threshold],
  )
  transaction.publishChange({ type: 'history' })
}
