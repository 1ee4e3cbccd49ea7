import type { LocalDate } from '../localTime'
import { countCharacters, toSingleLine, truncateText } from '../text'

const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g
const EXTENSION = /\.([a-z][a-z\d]{1,7})$/i

/** The date of an export or the page id of a Notion export, and the counter of a second download. */
const EXPORT_SUFFIX = /(?:-\d{4}-\d{2}-\d{2}| [\da-f]{32}(?:_all)?)?(?: ?\(\d\))?$/

const MAX_FILE_NAME_BYTE_COUNT = 255

/** Returns `<name>-<date>.<extension>`, valid on every common file system and in a file URI. */
export function createFileName(name: string, date: LocalDate, extension: string): string {
  // A leading dot would hide the file.
  const baseName = toSingleLine(name).replace(RESERVED_CHARACTERS, '-').replace(/^\./, '_')
  const fileName = `${baseName}-${date}.${extension}`
  if (new TextEncoder().encode(fileName).length <= MAX_FILE_NAME_BYTE_COUNT) return fileName
  return createFileName(truncateText(baseName, countCharacters(baseName) - 1), date, extension)
}

/** Returns the extension in lower case, or `''` if `fileName` has none. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? ''
}

export function getTableName(fileName: string): string {
  // iOS reports file names in decomposed form.
  return fileName.normalize().replace(EXTENSION, '').replace(EXPORT_SUFFIX, '')
}
