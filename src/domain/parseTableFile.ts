import { FileError } from './formats/FileError'
import { getExtension, getTableName } from './formats/fileName'
import { isCsvExport } from './formats/formatCsv'
import { normalizeText } from './formats/normalizeText'
import { parseGrid } from './formats/parseGrid'
import { parseJsonExport } from './formats/parseJsonExport'
import { parseMarkdown } from './formats/parseMarkdown'
import { isTodoistGrid, parseTodoistGrid } from './formats/parseTodoistGrid'
import { findHeaderDelimiter, splitCsv } from './formats/splitCsv'
import type { FileContent } from './formats/tableContent'
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './limits'
import { parseRows } from './parseRows'
import { DEFAULT_TABLE_VALUES } from './table'
import { normalizeLine } from './text'

export interface ParsedTable extends FileContent {
  name: string
  categoryLabel: string
  itemLabel: string
}

function parseCsv(text: string, isExport: boolean): FileContent {
  const grid = splitCsv(text)
  return isTodoistGrid(grid) ? parseTodoistGrid(grid) : parseGrid(grid, isExport)
}

/** Commas and semicolons are text, unless a header shows that they separate the columns. */
function parseTsv(text: string): FileContent {
  return parseGrid(splitCsv(text, findHeaderDelimiter(text) ?? '\t'))
}

/** Spreadsheets also save their delimited text as `.txt`. */
function parsePlainText(text: string): FileContent {
  return findHeaderDelimiter(text) ? parseGrid(splitCsv(text)) : { rows: parseRows(text) }
}

const PARSERS = {
  csv: parseCsv,
  tsv: parseTsv,
  markdown: parseMarkdown,
  json: parseJsonExport,
  text: parsePlainText,
}

type FileFormat = keyof typeof PARSERS

const FORMATS_BY_EXTENSION = new Map<string, FileFormat>([
  ['csv', 'csv'],
  ['tsv', 'tsv'],
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['json', 'json'],
  ['txt', 'text'],
  ['text', 'text'],
  ['', 'text'],
])

/** Throws a FileError if the extension of `fileName` is not that of a supported format. */
export function getFileFormat(fileName: string): FileFormat {
  const extension = getExtension(fileName)
  const format = FORMATS_BY_EXTENSION.get(extension)
  if (!format) throw new FileError({ code: 'unsupportedType', extension })
  return format
}

/**
 * Reads a CSV, TSV, Markdown, text or JSON file. The rows are not limited in number or length.
 * Throws a FileError if the file is unreadable or has no rows.
 */
export function parseTableFile(fileName: string, text: string): ParsedTable {
  const parseText = PARSERS[getFileFormat(fileName)]
  // UTF-16 without a byte-order mark is valid UTF-8 that is full of null characters.
  if (text.includes('\0')) throw new FileError({ code: 'notUtf8' })
  const content = parseText(normalizeText(text), isCsvExport(text))
  const rows = content.rows.filter((row) => row.item !== '' || row.category !== '')
  if (rows.length === 0) throw new FileError({ code: 'noRows' })
  const { categoryLabel, itemLabel } = DEFAULT_TABLE_VALUES
  return {
    ...content,
    name: normalizeLine(content.name || getTableName(fileName), MAX_NAME_LENGTH),
    categoryLabel: normalizeLine(content.categoryLabel ?? '', MAX_LABEL_LENGTH) || categoryLabel,
    itemLabel: normalizeLine(content.itemLabel ?? '', MAX_LABEL_LENGTH) || itemLabel,
    rows,
  }
}
