import { listRows } from '@/db/rowRepository'
import { insertTemplate, removeTemplate, updateTemplateName } from '@/db/templateRepository'
import type { TableDetails } from '@/domain/table'
import type { Template } from '@/domain/template'
import { normalizeTableText } from '@/domain/text'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { loadTableForWrite } from '@/features/tables/loadTableForWrite'
import { insertTable } from '@/features/tables/tableCommands'
import { findTemplate } from './templateQueries'

/** Saves all rows in manual order, without their checks, whatever the table's sort and filter. */
export function saveTableAsTemplate(context: CommandContext, tableId: string): Promise<Template> {
  return runCommand(context, async (scope) => {
    const { table, resetState } = await loadTableForWrite(scope, tableId)
    const { name, icon, color, categoryLabel, itemLabel } = table
    const rows = (await listRows(scope.transaction, tableId, resetState))
      .map(({ category, item }) => ({ category, item }))
      .filter(({ category, item }) => category !== '' || item !== '')
    const id = scope.generateId()
    const template = { id, name, icon, color, categoryLabel, itemLabel, builtIn: false, rows }
    await insertTemplate(scope.transaction, template)
    return template
  })
}

/** Returns the id of the new table. */
export function createTableFromTemplate(
  context: CommandContext,
  templateId: string,
  { name, icon, color }: Pick<TableDetails, 'name' | 'icon' | 'color'>,
): Promise<string> {
  return runCommand(context, async (scope) => {
    const template = await findTemplate(scope.transaction, templateId)
    if (!template) throw new Error(`No template has templateId "${templateId}"`)
    const { categoryLabel, itemLabel } = template
    const rows = template.rows.map((row) => ({ ...row, checked: false }))
    return insertTable(scope, { name, icon, color, categoryLabel, itemLabel, rows })
  })
}

export function renameTemplate(
  { database }: CommandContext,
  templateId: string,
  name: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateTemplateName(transaction, templateId, normalizeTableText({ name }).name),
  )
}

export function deleteTemplate({ database }: CommandContext, templateId: string): Promise<void> {
  return database.runTransaction((transaction) => removeTemplate(transaction, templateId))
}
