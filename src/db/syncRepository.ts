import type { Queryable, Transaction } from './database'
import { upsertRecords } from './upsertRecords'

/** What this device last learned about a drive file, so that an unchanged one is not read again. */
export interface SyncFileRecord {
  fileId: string
  /** The drive's version of the content that was merged or written. Null forces a read. */
  fileVersion: string | null
  /** Null for a file of another app. */
  tableId: string | null
  /** The revision at which the local table equaled the file. Null if they differ. */
  tableRevision: number | null
}

const COLUMNS = ['fileId', 'fileVersion', 'tableId', 'tableRevision']

export function listSyncFileRecords(database: Queryable): Promise<SyncFileRecord[]> {
  return database.queryAll(`SELECT ${COLUMNS.join(', ')} FROM syncFiles`)
}

export function saveSyncFileRecord(
  transaction: Transaction,
  record: SyncFileRecord,
): Promise<void> {
  return upsertRecords(transaction, 'syncFiles', COLUMNS, [record])
}

export function removeSyncFileRecordsExcept(
  transaction: Transaction,
  fileIds: readonly string[],
): Promise<void> {
  return transaction.execute(
    'DELETE FROM syncFiles WHERE fileId NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)],
  )
}

export function clearSyncFileVersions(transaction: Transaction): Promise<void> {
  return transaction.execute('UPDATE syncFiles SET fileVersion = NULL')
}

/** Returns the revision of every table, deleted ones included, by table id. */
export async function listTableRevisions(database: Queryable): Promise<Map<string, number>> {
  const tables = await database.queryAll<{ id: string; revision: number }>(
    'SELECT id, revision FROM checklistTables',
  )
  return new Map(tables.map(({ id, revision }) => [id, revision]))
}

export async function findTableRevision(
  database: Queryable,
  tableId: string,
): Promise<number | null> {
  const [table] = await database.queryAll<{ revision: number }>(
    'SELECT revision FROM checklistTables WHERE id = ?',
    [tableId],
  )
  return table?.revision ?? null
}

export async function hasUnsyncedTables(database: Queryable): Promise<boolean> {
  const tables = await database.queryAll(
    'SELECT id, revision FROM checklistTables EXCEPT SELECT tableId, tableRevision FROM syncFiles',
  )
  return tables.length > 0
}
