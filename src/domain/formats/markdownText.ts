import { toSingleLine } from '../text'

// The upper bounds keep the search linear.
const ESCAPE = /\\([!-/:-@[-`{-~])/
const WIKI_LINK = /\[\[(?:[^[\]|]{1,500}\|)?([^[\]|]{1,500})\]\]/
const LINK = /\[([^[\]]{1,500})\]\(([^\s()]{1,500})\)/
const EMPHASIS =
  /(?<![\w*])(?:\*{1,3}|__?|~~|`)([^\s*_~`][^*_~`]{0,500})(?<![\s\\])(?:\*{1,3}|__?|~~|`)(?!\w)/

/** One pattern, so that an escaped character never starts a link or an emphasis. */
const INLINE_SYNTAX = new RegExp(
  [ESCAPE, WIKI_LINK, LINK, EMPHASIS].map(({ source }) => source).join('|'),
  'g',
)

/** Removes the inline syntax of `markdown`. A link keeps its address in parentheses. */
export function toPlainText(markdown: string): string {
  const text = markdown.replace(
    INLINE_SYNTAX,
    (_, escaped?: string, pageName?: string, label?: string, url?: string, emphasized?: string) =>
      escaped ??
      pageName ??
      (label ? `${toPlainText(label)} (${url})` : toPlainText(emphasized ?? '')),
  )
  return toSingleLine(text)
}
