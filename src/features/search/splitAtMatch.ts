import { findMatchRange } from '@/domain/search'

interface TextParts {
  prefix: string
  match: string
  suffix: string
}

/** Shortens the prefix if the match would end beyond the first `visibleLength` characters. */
export function splitAtMatch(text: string, query: string, visibleLength: number): TextParts | null {
  const range = findMatchRange(text, query)
  if (!range) return null

  const prefix = text.slice(0, range.startIndex)
  const shortPrefix = Array.from(prefix)
    .slice(-Math.floor(visibleLength / 3))
    .join('')
  const isShortened = range.endIndex > visibleLength && shortPrefix !== prefix
  return {
    prefix: isShortened ? `…${shortPrefix.trimStart()}` : prefix,
    match: text.slice(range.startIndex, range.endIndex),
    suffix: text.slice(range.endIndex),
  }
}
