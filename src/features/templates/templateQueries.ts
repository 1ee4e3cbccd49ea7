import type { Queryable } from '@/db/database'
import { findSavedTemplate } from '@/db/templateRepository'
import type { Template } from '@/domain/template'
import { BUILT_IN_TEMPLATES } from './builtInTemplates'

export async function findTemplate(
  database: Queryable,
  templateId: string,
): Promise<Template | null> {
  const builtInTemplate = BUILT_IN_TEMPLATES.find((template) => template.id === templateId)
  return builtInTemplate ?? findSavedTemplate(database, templateId)
}
