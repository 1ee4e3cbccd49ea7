import type { RowContent } from '../row'
import type { ExportSource } from './tableContent'

/** Inline syntax, an ampersand that starts an entity, and the parenthesis that starts a category. */
const SPECIAL_CHARACTERS = /[\\`*_~[\]<>(]|&(?=#?\w+;)/g

function escapeMarkdown(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, '\\$&')
}

function formatRow({ checked, category, item }: RowContent): string {
  const line = `- [${checked ? 'x' : ' '}] ${escapeMarkdown(item)}`.trimEnd()
  return category === '' ? line : `${line} (${escapeMarkdown(category).replace(/\)/g, '\\)')})`
}

export function formatMarkdown({ table, rows }: ExportSource): string {
  // Markdown drops the number signs at the end of a heading.
  const title = escapeMarkdown(table.name).replace(/#$/, '\\#')
  return [`# ${title}`, ...rows.map(formatRow), ''].join('\n')
}
