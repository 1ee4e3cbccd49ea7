import { toSingleLine } from '../text'

/** White space, and the zero-width and direction marks that chat apps put around list items. */
const PADDING = /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/

/** Includes the private-use characters in which Word copies Symbol and Wingdings bullets. */
const SYMBOL_BULLET = /^[•◦‣⁃∙·・･●○■▪▫◾◆◇►▶▸➢➤\uf0a7\uf0b7\uf0d8]\ufe0f?/

/** A sign is no bullet in `-18`, `--force`, `+4` and `*emphasis*`. */
const SIGN_BULLET = /^(?:[-–—*+](?=\s|$)|[-–—](?![-–—>]|[.,]?\d)|\*(?!\ufe0f|.*\*))/

/** Brackets before a parenthesis are a Markdown link. */
const CHECKED_BOX = /^(?:\[ ?[xX×✓✔] ?\](?!\()|[☑☒✓✔✅√]\ufe0f?)/
const UNCHECKED_BOX = /^(?:\[\s{0,3}\](?!\()|[☐□▢◻⬜❏❑❒◯\uf06f\uf0a8]\ufe0f?|🔲)/

const STEP_PREFIX = /^\d{1,4}[.)] +/

interface ListItem {
  checked: boolean
  text: string
}

/** Returns `text` as one line without visible or invisible padding. */
export function trimPadding(text: string): string {
  const line = toSingleLine(text)
  let startIndex = 0
  let endIndex = line.length
  // A pattern anchored at the end would take quadratic time on long runs of inner spaces.
  while (startIndex < endIndex && PADDING.test(line.charAt(startIndex))) startIndex++
  while (startIndex < endIndex && PADDING.test(line.charAt(endIndex - 1))) endIndex--
  return line.slice(startIndex, endIndex)
}

function removePrefix(text: string, pattern: RegExp): string | null {
  const match = pattern.exec(text)
  return match && trimPadding(text.slice(match[0].length))
}

function parseCheckbox(text: string): ListItem {
  const checkedText = removePrefix(text, CHECKED_BOX)
  if (checkedText !== null) return { checked: true, text: checkedText }
  return { checked: false, text: removePrefix(text, UNCHECKED_BOX) ?? text }
}

/** Removes one leading bullet and then one checkbox from the trimmed `line`. A step number stays. */
export function parseListItem(line: string): ListItem {
  const content = removePrefix(line, SYMBOL_BULLET) ?? removePrefix(line, SIGN_BULLET) ?? line
  const stepPrefix = STEP_PREFIX.exec(content)?.[0] ?? ''
  const { checked, text } = parseCheckbox(content.slice(stepPrefix.length))
  return { checked, text: `${stepPrefix}${text}`.trimEnd() }
}
