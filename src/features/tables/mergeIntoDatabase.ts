import { readTableDocument, saveTableDocument } from '@/db/documentRepository'
import { findTable } from '@/db/tableRepository'
import { mergeDocuments } from '@/domain/merge'
import { getResetState } from '@/domain/resetState'
import { isLive } from '@/domain/row'
import {
  INITIAL_LOCAL_STATE,
  toSyncedTable,
  type TableDocument,
  type TableRecord,
} from '@/domain/table'
import type { CommandScope } from '@/features/app/commandContext'
import { recordTableReset } from '@/features/reset/recordTableReset'

type StoredDocument = TableDocument & { table: TableRecord }

async function insertDocument(
  { transaction, now }: CommandScope,
  incoming: TableDocument,
): Promise<StoredDocument> {
  // Checks that expired before the table arrived are not a reset on this device.
  const { cutoff } = getResetState({ ...incoming.table, lastResetSlot: '' }, now.localTime)
  const localState = { ...INITIAL_LOCAL_STATE, lastResetSlot: cutoff }
  return {
    table: await saveTableDocument(transaction, { localState, rows: [] }, incoming),
    rows: incoming.rows,
  }
}

async function updateDocument(
  { transaction }: CommandScope,
  table: TableRecord,
  incoming: TableDocument,
): Promise<StoredDocument> {
  const local = await readTableDocument(transaction, table)
  const merged = mergeDocuments(local, incoming)
  if (merged === local) return { table, rows: local.rows }
  const stored = { localState: table, rows: local.rows }
  return { table: await saveTableDocument(transaction, stored, merged), rows: merged.rows }
}

/** Merges a table from a sync file or a backup, records its resets and returns the result. */
export async function mergeIntoDatabase(
  scope: CommandScope,
  incoming: TableDocument,
): Promise<TableDocument> {
  const storedTable = await findTable(scope.transaction, incoming.table.id)
  const { table, rows } = storedTable
    ? await updateDocument(scope, storedTable, incoming)
    : await insertDocument(scope, incoming)
  return {
    table: toSyncedTable(isLive(table) ? await recordTableReset(scope, table) : table),
    rows,
  }
}
