import { listRowRecords } from '@/db/rowRepository'
import { findLiveTable } from '@/db/tableRepository'
import { createFileName } from '@/domain/formats/fileName'
import { formatCsv } from '@/domain/formats/formatCsv'
import { formatJson } from '@/domain/formats/formatJson'
import { formatMarkdown } from '@/domain/formats/formatMarkdown'
import type { ExportSource } from '@/domain/formats/tableContent'
import { getLocalDate, type LocalTime } from '@/domain/localTime'
import { getResetState, toRow } from '@/domain/resetState'
import { isLive, ROW_FIELDS } from '@/domain/row'
import { sortRows } from '@/domain/sortRows'
import { getUpdatedAt } from '@/domain/versionedFields'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import type { TextFile } from '@/platform/files/FileService'

const FORMATS = {
  csv: { extension: 'csv', mimeType: 'text/csv', formatText: formatCsv },
  markdown: { extension: 'md', mimeType: 'text/markdown', formatText: formatMarkdown },
  json: { extension: 'json', mimeType: 'application/json', formatText: formatJson },
}

export type ExportFormat = keyof typeof FORMATS

/** Ignores the table's filter. Returns null if the table does not exist or is deleted. */
export function loadExportSource(
  context: CommandContext,
  tableId: string,
): Promise<ExportSource | null> {
  return runCommand(context, async ({ transaction, now }) => {
    const table = await findLiveTable(transaction, tableId)
    if (!table) return null
    const resetState = getResetState(table, now.localTime)
    const rows = (await listRowRecords(transaction, tableId)).filter(isLive).map((record) => ({
      ...toRow(record, resetState),
      updatedAt: getUpdatedAt(ROW_FIELDS, record),
    }))
    return { table, rows: sortRows(rows, table) }
  })
}

export function createExportFile(
  source: ExportSource,
  format: ExportFormat,
  localTime: LocalTime,
): TextFile {
  const { extension, mimeType, formatText } = FORMATS[format]
  const name = createFileName(source.table.name, getLocalDate(localTime), extension)
  return { name, mimeType, text: formatText(source) }
}
