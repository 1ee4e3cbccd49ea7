import { isBackup } from '@/domain/formats/backupFile'
import { decodeText } from '@/domain/formats/decodeText'
import { FileError } from '@/domain/formats/FileError'
import { getFileFormat, parseTableFile, type ParsedTable } from '@/domain/parseTableFile'
import type { CommandContext } from '@/features/app/commandContext'
import { planRestore, type RestorePlan } from '@/features/backup/planRestore'
import type { ProgressListener } from '@/features/backup/progress'
import type { PickedFile } from '@/platform/files/FileService'

const MAX_TABLE_MEGABYTES = 20

/** A backup takes about 300 bytes a row, so the limit for one table would refuse valid backups. */
const MAX_BACKUP_MEGABYTES = 200

export type ImportContent =
  | { kind: 'table'; table: ParsedTable; isSpreadsheet: boolean }
  | { kind: 'backup'; plan: RestorePlan }

function assertFileSize(file: PickedFile, maxMegabytes: number): void {
  if (file.byteCount > maxMegabytes * 1_000_000) {
    throw new FileError({ code: 'tooLarge', maxMegabytes })
  }
}

/** Reads `file` as a table or a backup. Throws a FileError for its content, and writes nothing. */
export async function readImportFile(
  context: CommandContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  const format = getFileFormat(file.name)
  assertFileSize(file, format === 'json' ? MAX_BACKUP_MEGABYTES : MAX_TABLE_MEGABYTES)
  const text = decodeText(await file.readBytes())
  if (format === 'json' && isBackup(text)) {
    return { kind: 'backup', plan: await planRestore(context, text, onProgress) }
  }
  assertFileSize(file, MAX_TABLE_MEGABYTES)
  const isSpreadsheet = format === 'csv' || format === 'tsv'
  return { kind: 'table', table: parseTableFile(file.name, text), isSpreadsheet }
}
