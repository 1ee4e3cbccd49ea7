export function removeByteOrderMark(text: string): string {
  return text.replace(/^\ufeff/, '')
}

/** Unifies line endings, and removes the code fence in which chat apps wrap a table. */
export function normalizeText(text: string): string {
  return removeByteOrderMark(text)
    .replace(/\r\n?/g, '\n')
    .replace(/^```\w*$/gm, '')
}
