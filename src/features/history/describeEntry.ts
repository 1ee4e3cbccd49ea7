import type { HistoryEntry } from '@/domain/history'
import { i18n } from '@/i18n'

/** Returns "Reset 9 checks" or "Deleted “Oat milk”". */
export function describeEntry({
  kind,
  rowCount,
  rowText,
}: Pick<HistoryEntry, 'kind' | 'rowCount' | 'rowText'>): string {
  if (kind !== 'deleteRow') return i18n.t(`history.kinds.${kind}`, { count: rowCount })
  if (rowText === '') return i18n.t('history.kinds.deleteEmptyRow')
  return i18n.t('history.kinds.deleteRow', { text: rowText })
}
