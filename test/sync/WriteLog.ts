import { ROW_FIELDS } from '@/domain/row'
import { TABLE_FIELDS, type TableDocument } from '@/domain/table'

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000

interface FieldWrite {
  tableId: string
  recordId: string
  field: string
  value: unknown
  timestamp: number
}

/** Returns every field of every table and row, by `recordId.field`. */
export function listFields(documents: TableDocument[]): Map<string, FieldWrite> {
  const fields = new Map<string, FieldWrite>()
  for (const { table, rows } of documents) {
    for (const record of [table, ...rows]) {
      for (const field of record === table ? TABLE_FIELDS : ROW_FIELDS) {
        fields.set(`${record.id}.${field}`, {
          tableId: table.id,
          recordId: record.id,
          field,
          value: field === 'schedule' ? JSON.stringify(record[field]) : record[field],
          timestamp: record[`${field}Timestamp`],
        })
      }
    }
  }
  return fields
}

/** Predicts the result of syncing from the users' writes alone, without the app's merge code. */
export class WriteLog {
  /** The writes with the latest timestamp of each field. There are several after a tie. */
  readonly latestWrites = new Map<string, FieldWrite[]>()
  private readonly deletions: FieldWrite[] = []
  private readonly purgeableIds = new Set<string>()

  /** Logs each value that one user action changed at the device's time `now`. */
  logAction(before: TableDocument[], after: TableDocument[], now: number) {
    const previousFields = listFields(before)
    for (const [key, field] of listFields(after)) {
      const previous = previousFields.get(key)
      if (!previous) this.logWrite(key, field)
      else if (previous.value !== field.value) {
        this.logWrite(key, { ...field, timestamp: Math.max(now, previous.timestamp + 1) })
      }
    }
  }

  /** Logs that a device synced, and so purged, at its time `now`. */
  logSync(now: number) {
    for (const { recordId, value } of this.deletions) {
      if (Number(value) < now - RETENTION_MS) this.purgeableIds.add(recordId)
    }
  }

  /** A record that is restored after a purge has only the changes that the restoring device had. */
  canBePurged({ tableId, recordId }: FieldWrite) {
    return this.purgeableIds.has(recordId) || this.purgeableIds.has(tableId)
  }

  private logWrite(key: string, write: FieldWrite) {
    if (write.field === 'deletedAt' && write.value !== null) this.deletions.push(write)
    const writes = [...(this.latestWrites.get(key) ?? []), write]
    const latestTimestamp = Math.max(...writes.map(({ timestamp }) => timestamp))
    this.latestWrites.set(
      key,
      writes.filter(({ timestamp }) => timestamp === latestTimestamp),
    )
  }
}
