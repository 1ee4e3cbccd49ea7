import { readTableDocument } from '@/db/documentRepository'
import { findTableRevision, listTableRevisions, saveSyncFileRecord } from '@/db/syncRepository'
import { getSyncFileName, serializeSyncFile } from '@/domain/syncFile'
import { runCommand } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'
import { getFileErrorCode, type PulledFile, type SyncErrorCode, type SyncRun } from './syncRun'

interface TablePush {
  tableId: string
  file: PulledFile | undefined
  hasLocalChanges: boolean
  conflictCopies: PulledFile[]
}

/** Every device must keep the same one of a table's files. A conflict copy has the longer name. */
function compareFiles(first: PulledFile, second: PulledFile): number {
  return first.fileId.length - second.fileId.length || (first.fileId < second.fileId ? -1 : 1)
}

function planPushes(tableRevisions: Map<string, number>, files: PulledFile[]): TablePush[] {
  const pushes: TablePush[] = []
  for (const [tableId, revision] of tableRevisions) {
    const tableFiles = files.filter((file) => file.tableId === tableId).sort(compareFiles)
    if (tableFiles.some((file) => file.errorCode)) continue
    const [file, ...conflictCopies] = tableFiles
    const hasLocalChanges = file?.tableRevision !== revision
    if (hasLocalChanges || conflictCopies.length > 0) {
      pushes.push({ tableId, file, hasLocalChanges, conflictCopies })
    }
  }
  return pushes
}

async function writeTable(run: SyncRun, { tableId, file }: TablePush): Promise<void> {
  // The revision is that of the content, so an edit during the write leaves the table unsynced.
  const { content, tableRevision } = await runCommand(run, async (scope) => {
    const { table } = await loadTableForWrite(scope, tableId)
    return {
      content: await readTableDocument(scope.transaction, table),
      tableRevision: await findTableRevision(scope.transaction, tableId),
    }
  })
  const text = serializeSyncFile(content)
  // A save of device-local state, such as the filter, increases the revision and changes no text.
  const { id, version } =
    file && file.tableRevision !== null && (await run.drive.readFile(file.fileId)) === text
      ? { id: file.fileId, version: file.fileVersion }
      : await run.drive.writeFile(getSyncFileName(tableId), text, file?.fileId)
  const record = { fileId: id, fileVersion: version, tableId, tableRevision }
  await run.database.runTransaction((transaction) => saveSyncFileRecord(transaction, record))
}

/**
 * Writes each table that differs from its file or has none, then removes its merged conflict
 * copies. A table that fails does not stop the others. Returns the last failure, or null.
 */
export async function pushTables(run: SyncRun, files: PulledFile[]): Promise<SyncErrorCode | null> {
  const pushes = planPushes(await listTableRevisions(run.database), files)
  let errorCode: SyncErrorCode | null = null
  for (const [completedCount, push] of pushes.entries()) {
    run.onProgress?.({ phase: 'push', completedCount, totalCount: pushes.length })
    try {
      if (push.hasLocalChanges) await writeTable(run, push)
      for (const { fileId } of push.conflictCopies) await run.drive.removeFile(fileId)
    } catch (error) {
      errorCode = getFileErrorCode(error)
    }
  }
  return errorCode
}
