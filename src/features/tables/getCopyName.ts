import { MAX_NAME_LENGTH } from '@/domain/limits'
import { countCharacters, normalizeLine } from '@/domain/text'
import { i18n } from '@/i18n'

type CopyNameKey = 'tables.copyName' | 'backup.restore.copyName'

/** Shortens `name` where needed, so that the length limit never removes the copy's suffix. */
export function getCopyName(name: string, key: CopyNameKey = 'tables.copyName'): string {
  const suffixLength = countCharacters(i18n.t(key, { name: '' }))
  return i18n.t(key, { name: normalizeLine(name, MAX_NAME_LENGTH - suffixLength) })
}
