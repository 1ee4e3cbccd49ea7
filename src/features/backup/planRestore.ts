import type { Queryable } from '@/db/database'
import { readTableDocument } from '@/db/documentRepository'
import { findTable } from '@/db/tableRepository'
import { listSavedTemplateSummaries } from '@/db/templateRepository'
import { mergeCompletionRecords } from '@/domain/completionRecords'
import { parseBackup, validateBackupTable } from '@/domain/formats/backupFile'
import type { LocalTime, Timestamp } from '@/domain/localTime'
import { isSameSchedule } from '@/domain/resetSchedule'
import { getResetState, toRow } from '@/domain/resetState'
import { isLive } from '@/domain/row'
import { MANUAL_ORDER, sortRows } from '@/domain/sortRows'
import type { TableDocument } from '@/domain/table'
import type { Template } from '@/domain/template'
import type { CommandContext } from '@/features/app/commandContext'
import type { ProgressListener } from './progress'

/** How a table or template on this device compares with the one in a backup. */
export type RestoreStatus = 'missing' | 'identical' | 'changed' | 'deleted'

export interface RestorePlan {
  createdAt: Timestamp
  tables: { content: TableDocument; status: RestoreStatus }[]
  templates: { content: Template; status: RestoreStatus }[]
}

/** Serializes what the user would see at `localTime`. Timestamps and view options do not count. */
function serializeVisibleContent({ table, rows }: TableDocument, localTime: LocalTime): string {
  const resetState = getResetState({ ...table, lastResetSlot: '' }, localTime)
  const liveRows = rows.filter(isLive).map((record) => toRow(record, resetState))
  return JSON.stringify([
    [table.name, table.icon, table.color, table.categoryLabel, table.itemLabel],
    sortRows(liveRows, MANUAL_ORDER).map((row) => [row.checked, row.category, row.item]),
  ])
}

/** Tells whether a copy of `backedUp` would show nothing that `stored` does not. */
function isIdentical(
  stored: TableDocument,
  backedUp: TableDocument,
  localTime: LocalTime,
): boolean {
  const { schedule, completionRecords } = stored.table
  return (
    isSameSchedule(schedule, backedUp.table.schedule) &&
    mergeCompletionRecords(completionRecords, backedUp.table.completionRecords) ===
      completionRecords &&
    serializeVisibleContent(stored, localTime) === serializeVisibleContent(backedUp, localTime)
  )
}

async function getTableStatus(
  database: Queryable,
  content: TableDocument,
  localTime: LocalTime,
): Promise<RestoreStatus> {
  const table = await findTable(database, content.table.id)
  if (!table) return 'missing'
  if (!isLive(table)) return 'deleted'
  const stored = await readTableDocument(database, table)
  return isIdentical(stored, content, localTime) ? 'identical' : 'changed'
}

/** Validates a backup and compares it with the database. Throws a FileError, and writes nothing. */
export async function planRestore(
  { database, clock }: CommandContext,
  text: string,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const backup = parseBackup(text)
  const { localTime } = clock.getTime()
  const tables: RestorePlan['tables'] = []
  for (const [index, value] of backup.tables.entries()) {
    const content = validateBackupTable(value, index)
    tables.push({ content, status: await getTableStatus(database, content, localTime) })
    onProgress?.(tables.length / backup.tables.length)
  }
  // A template's rows never change, so its id alone decides.
  const templateIds = new Set((await listSavedTemplateSummaries(database)).map(({ id }) => id))
  return {
    createdAt: backup.createdAt,
    tables,
    templates: backup.templates.map((content) => ({
      content,
      status: templateIds.has(content.id) ? 'identical' : 'missing',
    })),
  }
}
