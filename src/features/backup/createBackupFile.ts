import { readTableDocument } from '@/db/documentRepository'
import { listLiveTables } from '@/db/tableRepository'
import { listSavedTemplates } from '@/db/templateRepository'
import { formatBackup } from '@/domain/formats/backupFile'
import { createFileName } from '@/domain/formats/fileName'
import { getLocalDate } from '@/domain/localTime'
import type { TableDocument } from '@/domain/table'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { i18n } from '@/i18n'
import type { TextFile } from '@/platform/files/FileService'
import type { ProgressListener } from './progress'

/** Reads every live table and saved template in one transaction. */
export function createBackupFile(
  context: CommandContext,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  return runCommand(context, async ({ transaction, now }) => {
    const liveTables = await listLiveTables(transaction)
    const tables: TableDocument[] = []
    for (const table of liveTables) {
      tables.push(await readTableDocument(transaction, table))
      onProgress?.(tables.length / liveTables.length)
    }
    const templates = await listSavedTemplates(transaction)
    return {
      name: createFileName(i18n.t('backup.fileName'), getLocalDate(now.localTime), 'json'),
      mimeType: 'application/json',
      text: formatBackup({ createdAt: now.timestamp, tables, templates }),
    }
  })
}
