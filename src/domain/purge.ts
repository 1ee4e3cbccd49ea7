import { RETENTION_DAY_COUNT } from './limits'
import type { Timestamp } from './localTime'
import { createRowRecord, isLive, type RowRecord } from './row'
import { createDefaultTable, type TableDocument } from './table'

const RETENTION_MILLISECONDS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000

/** Records deleted before the returned time are purged. */
export function getPurgeThreshold(now: Timestamp): Timestamp {
  return now - RETENTION_MILLISECONDS
}

function isExpired(record: { deletedAt: Timestamp | null }, now: Timestamp): boolean {
  return record.deletedAt !== null && record.deletedAt < getPurgeThreshold(now)
}

function toRowTombstone({ id, deletedAt, deletedAtTimestamp }: RowRecord): RowRecord {
  const emptyValues = { item: '', category: '', position: 0, checkedLocalTime: null }
  return { ...createRowRecord(id, emptyValues, 0), deletedAt, deletedAtTimestamp }
}

/**
 * Replaces expired records with tombstones. A tombstone's content has timestamp 0, so a device
 * that restored the record in time wins the next merge.
 */
export function purgeDocument({ table, rows }: TableDocument, now: Timestamp): TableDocument {
  if (!isExpired(table, now)) {
    return { table, rows: rows.map((row) => (isExpired(row, now) ? toRowTombstone(row) : row)) }
  }
  const { id, createdAt, deletedAt, deletedAtTimestamp } = table
  return {
    table: { ...createDefaultTable(id, createdAt), deletedAt, deletedAtTimestamp },
    rows: rows.filter((row) => !isLive(row)).map(toRowTombstone),
  }
}
