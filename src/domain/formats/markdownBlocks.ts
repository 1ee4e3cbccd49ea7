import type { CellGrid } from './cellGrid'

export type MarkdownBlock =
  | { type: 'heading'; level: number; text: string }
  | { type: 'listItem' | 'paragraph'; text: string }
  | { type: 'table'; grid: CellGrid }

const FRONT_MATTER = /^---\n[\w-]+:[^]{0,2000}?\n---\n/
const COMMENT = /^ {0,3}<!--[^<]{0,2000}?-->/gm
const QUOTE_PREFIX = /^(?:> ?){1,6}/
const HEADING = /^(?:#{2,6}(?!#)|#(?=\s|$))/
const BOLD_LINE = /^\*\*([^*]{1,60}?):?\*\*:?$/
const HEADING_UNDERLINE = /^(?:={3,}|-{3,})$/
const RULE_OR_FENCE = /^(?:[-*_=][-*_= ]{2,}|(?:```|~~~)\w*)$/
const LIST_MARKER = /^(?:[-*+•]|\d{1,4}[.)]|\[[ xX]?\])(?:\s|$)/
const TABLE_DIVIDER = /^[|: ]*-[-|: ]*$/

function splitTableLine(line: string): string[] {
  return line
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim())
}

function createBlock(line: string): MarkdownBlock | null {
  if (line === '' || RULE_OR_FENCE.test(line)) return null
  const level = HEADING.exec(line)?.[0].length
  if (level) return { type: 'heading', level, text: line.slice(level).replace(/ #+$/, '').trim() }
  const boldText = BOLD_LINE.exec(line)?.[1]
  if (boldText) return { type: 'heading', level: 6, text: boldText }
  if (line.startsWith('|')) return { type: 'table', grid: [splitTableLine(line)] }
  return { type: LIST_MARKER.test(line) ? 'listItem' : 'paragraph', text: line }
}

/** Splits Markdown into the blocks that a checklist uses. Each line of prose is its own block. */
export function splitMarkdownBlocks(text: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = []
  let isBlockOpen = false
  for (const rawLine of text.replace(FRONT_MATTER, '').replace(COMMENT, '').split('\n')) {
    const line = rawLine.trim().replace(QUOTE_PREFIX, '').trim()
    const previous = isBlockOpen ? blocks.at(-1) : undefined
    if (previous?.type === 'paragraph' && HEADING_UNDERLINE.test(line)) {
      blocks.pop()
      blocks.push({ type: 'heading', level: line.startsWith('=') ? 1 : 2, text: previous.text })
      continue
    }
    const block = createBlock(line)
    isBlockOpen = block !== null
    if (previous?.type === 'table' && block?.type === 'table') {
      if (!TABLE_DIVIDER.test(line)) previous.grid.push(...block.grid)
    } else if (
      previous?.type === 'listItem' &&
      block?.type === 'paragraph' &&
      /^\s/.test(rawLine)
    ) {
      previous.text += ` ${line}`
    } else if (block) {
      blocks.push(block)
    }
  }
  return blocks
}
