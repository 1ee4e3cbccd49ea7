import deburr from 'es-toolkit/compat/deburr'

/** Indexes for `text.slice`. */
interface MatchRange {
  startIndex: number
  endIndex: number
}

const NON_ASCII_CHARACTER = /[^ -~]/
/** Soft hyphens, Hebrew and Arabic vowel marks, zero-width characters and variation selectors. */
const IGNORED_CHARACTERS =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g
/** A run of spaces, or one code point with the marks and Hangul jamo that combine with it. */
const CHARACTER_CLUSTERS = /\s+|.[\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu

function foldUnicodeText(text: string): string {
  // Decomposing exposes the accents of every script. Composing again reattaches the marks that
  // make a different letter, so that か does not match が.
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[‘’‚ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/ς/g, 'σ')
    .normalize('NFC')
}

/**
 * Removes the differences that search ignores: case, diacritics, character width, typographic
 * punctuation and repeated spaces. Its results are stored, so a change here needs a migration.
 */
export function foldText(text: string): string {
  // On Hermes, `normalize` calls into the platform, which bulk writes of ASCII text can skip.
  const foldedText = NON_ASCII_CHARACTER.test(text) ? foldUnicodeText(text) : text.toLowerCase()
  return foldedText.replace(/ {2,}/g, ' ')
}

export function foldQuery(query: string): string {
  return foldText(query).trim()
}

/** Returns the first part of `text` that matches `query`, extended to whole characters. */
export function findMatchRange(text: string, query: string): MatchRange | null {
  const foldedQuery = foldQuery(query)
  const foldedStartIndex = foldText(text).indexOf(foldedQuery)
  if (foldedQuery === '' || foldedStartIndex === -1) return null

  const foldedEndIndex = foldedStartIndex + foldedQuery.length
  let foldedIndex = 0
  let startIndex = 0
  let endIndex = 0
  for (const cluster of text.match(CHARACTER_CLUSTERS) ?? []) {
    if (foldedIndex >= foldedEndIndex) break
    if (foldedIndex <= foldedStartIndex) startIndex = endIndex
    foldedIndex += foldText(cluster).length
    endIndex += cluster.length
  }
  return { startIndex, endIndex }
}
