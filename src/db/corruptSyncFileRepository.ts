import type { Timestamp } from '@/domain/localTime'
import type { Queryable, Transaction } from './database'

interface CorruptSyncFile {
  tableId: string
  text: string
  createdAt: Timestamp
}

/** Stores the same text once, however often its repair is retried. */
export function insertCorruptSyncFile(
  transaction: Transaction,
  { tableId, text, createdAt }: CorruptSyncFile,
): Promise<void> {
  return transaction.execute(
    `INSERT INTO corruptSyncFiles (tableId, text, createdAt) SELECT ?1, ?2, ?3
     WHERE NOT EXISTS (SELECT 1 FROM corruptSyncFiles WHERE tableId = ?1 AND text = ?2)`,
    [tableId, text, createdAt],
  )
}

export function listCorruptSyncFiles(database: Queryable): Promise<CorruptSyncFile[]> {
  return database.queryAll('SELECT tableId, text, createdAt FROM corruptSyncFiles ORDER BY id')
}

export async function countCorruptSyncFiles(database: Queryable): Promise<number> {
  return (await database.queryAll('SELECT id FROM corruptSyncFiles')).length
}

export function removeCorruptSyncFilesBefore(
  transaction: Transaction,
  threshold: Timestamp,
): Promise<void> {
  return transaction.execute('DELETE FROM corruptSyncFiles WHERE createdAt < ?', [threshold])
}
