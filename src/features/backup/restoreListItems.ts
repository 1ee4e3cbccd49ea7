import { getListPosition, type ListPosition } from '@/components/ui/ListRow'
import { isLive } from '@/domain/row'
import type { TableDetails } from '@/domain/table'
import { i18n } from '@/i18n'
import type { RestorePlan, RestoreStatus } from './planRestore'

const SECTIONS = ['missing', 'different', 'identical'] as const

interface RestoreEntry {
  section: (typeof SECTIONS)[number]
  details: TableDetails & { id: string }
  subtitle: string
}

export type RestoreListItem = RestoreEntry & { position: ListPosition }

function createEntry(
  details: RestoreEntry['details'],
  status: RestoreStatus,
  subtitle: string,
): RestoreEntry {
  if (status === 'missing' || status === 'identical') return { section: status, details, subtitle }
  return {
    section: 'different',
    details,
    subtitle: i18n.t(`backup.restore.details.${status}`, { rowCount: subtitle }),
  }
}

/** Returns the tables and templates of `plan`, ordered by section. */
export function createRestoreListItems(plan: RestorePlan): RestoreListItem[] {
  const tableEntries = plan.tables.map(({ content, status }) => {
    const rowCount = i18n.t('common.rowCount', { count: content.rows.filter(isLive).length })
    return createEntry(content.table, status, rowCount)
  })
  const templateEntries = plan.templates.map(({ content, status }) => {
    const rowCount = i18n.t('common.rowCount', { count: content.rows.length })
    return createEntry(content, status, i18n.t('backup.restore.details.template', { rowCount }))
  })
  return SECTIONS.flatMap((section) =>
    [...tableEntries, ...templateEntries]
      .filter((entry) => entry.section === section)
      .map((entry, index, entries) => ({
        ...entry,
        position: getListPosition(index, entries.length),
      })),
  )
}
