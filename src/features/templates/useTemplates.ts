import { useCallback } from 'react'
import { listSavedTemplateSummaries, type TemplateSummary } from '@/db/templateRepository'
import type { Template } from '@/domain/template'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { findTemplate } from './templateQueries'

function querySavedTemplates({ database }: Services): Promise<TemplateSummary[]> {
  return listSavedTemplateSummaries(database)
}

export function useSavedTemplates(): TemplateSummary[] | undefined {
  return useLiveQuery(querySavedTemplates, { changeTypes: ['templates'] })
}

/** Returns undefined while loading, and null if no template has `templateId`. */
export function useTemplate(templateId: string | null): Template | null | undefined {
  const queryTemplate = useCallback(
    async ({ database }: Services) =>
      templateId === null ? null : findTemplate(database, templateId),
    [templateId],
  )
  return useLiveQuery(queryTemplate, { changeTypes: ['templates'] })
}
