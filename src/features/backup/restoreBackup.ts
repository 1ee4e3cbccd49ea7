import { findTable } from '@/db/tableRepository'
import { findSavedTemplate, insertTemplate } from '@/db/templateRepository'
import type { TableDocument } from '@/domain/table'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { getCopyName } from '@/features/tables/getCopyName'
import { mergeIntoDatabase } from '@/features/tables/mergeIntoDatabase'
import type { RestorePlan } from './planRestore'
import type { ProgressListener } from './progress'

interface RestoreOptions {
  /** The changed or deleted tables to add as copies. */
  copiedTableIds?: readonly string[]
  onProgress?: ProgressListener
}

export interface RestoreResult {
  tableCount: number
  templateCount: number
}

/** Unlike a duplicate, the copy keeps its completion records. */
function createCopy(
  { now, generateId }: CommandScope,
  { table, rows }: TableDocument,
): TableDocument {
  const name = getCopyName(table.name, 'backup.restore.copyName')
  return {
    table: { ...table, id: generateId(), name, createdAt: now.timestamp },
    rows: rows.map((row) => ({ ...row, id: generateId() })),
  }
}

/** Only adds. It looks each id up again, because a sync may have run since `plan` was made. */
export function restoreBackup(
  context: CommandContext,
  plan: RestorePlan,
  { copiedTableIds = [], onProgress }: RestoreOptions = {},
): Promise<RestoreResult> {
  return runCommand(context, async (scope) => {
    const result = { tableCount: 0, templateCount: 0 }
    for (const [index, { content }] of plan.tables.entries()) {
      const isMissing = (await findTable(scope.transaction, content.table.id)) === null
      if (isMissing || copiedTableIds.includes(content.table.id)) {
        await mergeIntoDatabase(scope, isMissing ? content : createCopy(scope, content))
        result.tableCount++
      }
      onProgress?.((index + 1) / plan.tables.length)
    }
    for (const { content } of plan.templates) {
      if (await findSavedTemplate(scope.transaction, content.id)) continue
      await insertTemplate(scope.transaction, content)
      result.templateCount++
    }
    return result
  })
}
