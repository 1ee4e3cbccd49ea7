import type { CellGrid } from './cellGrid'

export type MarkdownBlock =
  | { type: 'heading'; level: number; text: string }
  | { type: 'listItem' | 'paragraph'; text: string }
  | { type: 'table'; header: string[]; lines: CellGrid }

const FRONT_MATTER = /^---\n[\w-]+:[^]{0,2000}?\n---\n/
const COMMENT = /^ {0,3}<!--[^<]{0,2000}?-->/gm
const QUOTE_PREFIX = /^(?:> ?){1,6}/
const HEADING = /^(?:#{2,6}(?!#)|#(?=\s|$))/
const BOLD_LINE = /^\*\*([^*]{1,60}?):?\*\*:?$/
const HEADING_UNDERLINE = /^(?:={3,}|-{3,})$/
const RULE_OR_FENCE = /^(?:[-*_=][-*_= ]{2,}|(?:```|~~~)\w*)$/
const BLOCK_TAG = /^<\/?(?:aside|details|div|br) ?\/?>$/
const LIST_MARKER = /^(?:[-*+•]|\d{1,4}[.)]|\[[ xX]?\])(?:\s|$)/
const TABLE_DIVIDER = /^[|: ]*-[-|: ]*$/

function splitTableLine(line: string): string[] {
  return line
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim())
}

function createBlock(line: string): MarkdownBlock | null {
  if (line === '' || RULE_OR_FENCE.test(line) || BLOCK_TAG.test(line)) return null
  const level = HEADING.exec(line)?.[0].length
  if (level) return { type: 'heading', level, text: line.slice(level).replace(/ #+$/, '').trim() }
  const boldText = BOLD_LINE.exec(line)?.[1]
  if (boldText) return { type: 'heading', level: 6, text: boldText }
  return { type: LIST_MARKER.test(line) ? 'listItem' : 'paragraph', text: line }
}

/** Returns `block` with `line` as its continuation, or null if `line` does not continue it. */
function extendBlock(
  block: MarkdownBlock,
  line: string,
  isIndented: boolean,
): MarkdownBlock | null {
  if (block.type === 'paragraph' && HEADING_UNDERLINE.test(line)) {
    return { type: 'heading', level: line.startsWith('=') ? 1 : 2, text: block.text }
  }
  if (block.type === 'paragraph' && line.includes('|') && TABLE_DIVIDER.test(line)) {
    return { type: 'table', header: splitTableLine(block.text), lines: [] }
  }
  if (block.type === 'table' && line.includes('|')) {
    block.lines.push(splitTableLine(line))
    return block
  }
  if (block.type === 'listItem' && isIndented && createBlock(line)?.type === 'paragraph') {
    return { ...block, text: `${block.text} ${line}` }
  }
  return null
}

/** Splits Markdown into the blocks that a checklist uses. Each line of prose is its own block. */
export function splitMarkdownBlocks(text: string): MarkdownBlock[] {
  // Null stands for a line that ends the previous block.
  const blocks: (MarkdownBlock | null)[] = []
  for (const rawLine of text.replace(FRONT_MATTER, '').replace(COMMENT, '').split('\n')) {
    const line = rawLine.trim().replace(QUOTE_PREFIX, '').trim()
    const previousBlock = blocks.at(-1)
    const extendedBlock = previousBlock && extendBlock(previousBlock, line, /^\s/.test(rawLine))
    if (extendedBlock) blocks[blocks.length - 1] = extendedBlock
    else blocks.push(createBlock(line))
  }
  return blocks.filter((block) => block !== null)
}
