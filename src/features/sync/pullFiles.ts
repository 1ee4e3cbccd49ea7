import { insertCorruptSyncFile } from '@/db/corruptSyncFileRepository'
import {
  findTableRevision,
  listSyncFileRecords,
  removeSyncFileRecordsExcept,
  saveSyncFileRecord,
  type SyncFileRecord,
} from '@/db/syncRepository'
import { isSameDocument } from '@/domain/merge'
import { findTableIdInPath, parseSyncFile } from '@/domain/syncFile'
import type { TableDocument } from '@/domain/table'
import { runCommand, type CommandScope } from '@/features/app/commandContext'
import { mergeIntoDatabase } from '@/features/tables/mergeIntoDatabase'
import type { DriveFile } from '@/platform/cloudDrive/CloudDrive'
import { getFileErrorCode, type PulledFile, type SyncRun } from './syncRun'

/** Returns the record of a file that the next sync reads again. */
function createUnmergedRecord(file: DriveFile, tableId: string | null): SyncFileRecord {
  return { fileId: file.id, fileVersion: null, tableId, tableRevision: null }
}

async function mergeValidFile(
  scope: CommandScope,
  file: DriveFile,
  content: TableDocument,
): Promise<PulledFile> {
  const tableId = content.table.id
  const isUpToDate = isSameDocument(await mergeIntoDatabase(scope, content), content)
  const tableRevision = isUpToDate ? await findTableRevision(scope.transaction, tableId) : null
  return { fileId: file.id, fileVersion: file.version, tableId, tableRevision }
}

/** Keeps a copy of a corrupt file, which the push then replaces. Ignores a file of another app. */
async function handleInvalidFile(
  { transaction, now }: CommandScope,
  file: DriveFile,
  text: string,
  tableId: string | null,
): Promise<PulledFile> {
  const record = createUnmergedRecord(file, tableId)
  if (tableId === null) return { ...record, fileVersion: file.version }

  const hasLocalTable = (await findTableRevision(transaction, tableId)) !== null
  if (!hasLocalTable) return { ...record, errorCode: 'corruptFile' }
  await insertCorruptSyncFile(transaction, { tableId, text, createdAt: now.timestamp })
  return record
}

async function pullFile(
  run: SyncRun,
  file: DriveFile,
  expectedTableId: string | null,
): Promise<PulledFile> {
  let text: string
  try {
    text = await run.drive.readFile(file.id)
  } catch (error) {
    return { ...createUnmergedRecord(file, expectedTableId), errorCode: getFileErrorCode(error) }
  }

  const parsed = parseSyncFile(text)
  if (parsed.kind === 'newerVersion') {
    return { ...createUnmergedRecord(file, parsed.tableId), errorCode: 'newerVersion' }
  }
  return runCommand(run, async (scope) => {
    const pulledFile =
      parsed.kind === 'valid'
        ? await mergeValidFile(scope, file, parsed.content)
        : await handleInvalidFile(scope, file, text, expectedTableId ?? parsed.tableId)
    await saveSyncFileRecord(scope.transaction, pulledFile)
    return pulledFile
  })
}

/** Merges each file that changed since this device read or wrote it, and returns every file. */
export async function pullFiles(run: SyncRun): Promise<PulledFile[]> {
  const { database, drive, onProgress } = run
  const files = await drive.listFiles()
  const fileIds = files.map((file) => file.id)
  await database.runTransaction((transaction) => removeSyncFileRecordsExcept(transaction, fileIds))
  const records = await listSyncFileRecords(database)

  const filesById = new Map<string, PulledFile>(records.map((record) => [record.fileId, record]))
  const changedFiles = files.filter(
    ({ id, version }) => version === null || version !== filesById.get(id)?.fileVersion,
  )
  for (const [completedCount, file] of changedFiles.entries()) {
    onProgress?.({ phase: 'pull', completedCount, totalCount: changedFiles.length })
    const expectedTableId = filesById.get(file.id)?.tableId ?? findTableIdInPath(file.id)
    filesById.set(file.id, await pullFile(run, file, expectedTableId))
  }
  return [...filesById.values()]
}
