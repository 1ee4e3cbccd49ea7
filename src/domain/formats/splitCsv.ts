import { parse } from 'papaparse'
import { toSingleLine } from '../text'
import type { CellGrid } from './cellGrid'
import { unescapeFormula } from './csvFormulas'
import { FileError } from './FileError'
import { findKnownHeaderIndex } from './gridHeader'
import { splitPastedText } from './splitPastedText'

/** In order of preference: a comma is more likely than a tab or a semicolon to be punctuation. */
const DELIMITERS = ['\t', ';', ',', '|']

/** The ASCII unit separator. Text does not contain it, so it splits nothing. */
const NO_DELIMITER = '\u001f'

/** Excel's declaration of the delimiter, and the start of an export. */
const DECLARED_DELIMITER = /^(?:sep=|checked)([\t;,|])/i

const SAMPLE_LENGTH = 20_000

function getSampleLines(text: string): string[] {
  return text
    .slice(0, SAMPLE_LENGTH)
    .replace(/\B"[^"]*"/g, (quotedText) => quotedText.replace(/[\t;,|\n"]/g, ''))
    .split('\n')
    .filter((line) => line.trim() !== '')
}

/** Returns the delimiter of a line of column labels near the start of `text`. */
export function findHeaderDelimiter(text: string): string | undefined {
  const lines = getSampleLines(text)
  return DELIMITERS.find((delimiter) => {
    const grid = lines.map((line) => line.split(delimiter).map(toSingleLine))
    return findKnownHeaderIndex(grid) !== -1
  })
}

/** Scores 0 if most `lines` lack `delimiter`. One with a space after it may be punctuation. */
function scoreDelimiter(lines: string[], delimiter: string): number {
  const matchingLines = lines.filter((line) => line.includes(delimiter))
  const unspacedLines = lines.filter((line) =>
    line.replaceAll(`${delimiter} `, '').includes(delimiter),
  )
  if (unspacedLines.length * 3 < lines.length && matchingLines.length * 2 <= lines.length) return 0
  return matchingLines.length + unspacedLines.length
}

/** Papa Parse's own detection fails on title lines and on a single column. */
function detectDelimiter(text: string): string {
  const knownDelimiter = DECLARED_DELIMITER.exec(text)?.[1] ?? findHeaderDelimiter(text)
  if (knownDelimiter) return knownDelimiter
  const lines = getSampleLines(text)
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter))
  return DELIMITERS[scores.indexOf(Math.max(1, ...scores))] ?? NO_DELIMITER
}

/** Papa Parse recognizes a quoted cell only if no space precedes it. */
function trimBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = `(^|[${delimiter}]) *((?:"[^"]*")+)(?= *(?:[${delimiter}]|$))`
  return text.replace(new RegExp(quotedCell, 'gm'), '$1$2')
}

function splitQuotedText(paddedText: string, delimiter: string): CellGrid {
  const text = trimBeforeQuotes(paddedText, delimiter)
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' })
  const [error] = errors
  if (error) {
    const lineNumber = text.slice(0, error.index).split('\n').length
    throw new FileError({ code: 'unbalancedQuote', lineNumber })
  }
  return data
}

/** Splits CSV or TSV `text`, whose line breaks are line feeds, into single-line cells. */
export function splitCsv(text: string, delimiter: string = detectDelimiter(text)): CellGrid {
  const body = text.replace(/^sep=.(?=\n)/i, '')
  // TSV has no quoting rule, so a quote in it may be unbalanced, as in clipboard text.
  const grid = delimiter === '\t' ? splitPastedText(body) : splitQuotedText(body, delimiter)
  return grid.map((cells) => cells.map((cell) => toSingleLine(unescapeFormula(cell.trim()))))
}
