import { MAX_NAME_LENGTH } from '@/domain/limits'
import { countCharacters, truncateText } from '@/domain/text'
import { i18n } from '@/i18n'

/** Shortens `name` where needed, so that the length limit never removes the copy's suffix. */
export function getCopyName(name: string): string {
  const suffixLength = countCharacters(i18n.t('tables.copyName', { name: '' }))
  return i18n.t('tables.copyName', {
    name: truncateText(name, MAX_NAME_LENGTH - suffixLength).trimEnd(),
  })
}
