import type { RowContent } from '../row'
import { joinCells } from './cellGrid'
import { parseListItem } from './listMarkers'
import { splitMarkdownBlocks, type MarkdownBlock } from './markdownBlocks'
import { toPlainText } from './markdownText'
import { parseGridBody } from './parseGrid'
import type { FileContent } from './tableContent'

const TASK_MARKER = /^(?:[-*+]|(\d{1,4}[.)]))\s+\[([ xX])\](?:\s+|$)/

/** A final parenthesis that is not escaped and fits the length limit of a category. */
const CATEGORY_SUFFIX = /(?:^|\s)\(((?:\\.|[^\\()]){1,60})\)$/u

function parseLine(line: string, section: string): RowContent {
  const task = TASK_MARKER.exec(line)
  if (!task) {
    const { checked, text } = parseListItem(line)
    return { checked, category: section, item: toPlainText(text) }
  }
  const [marker, stepNumber = '', checkMark] = task
  const text = line.slice(marker.length)
  // Under a section heading, a final parenthesis is part of the item.
  const suffix = section === '' ? CATEGORY_SUFFIX.exec(text) : null
  return {
    checked: checkMark !== ' ',
    category: suffix?.[1] ? toPlainText(suffix[1]) : section,
    item: joinCells([stepNumber, toPlainText(text.slice(0, suffix?.index))]),
  }
}

/** The first heading is the title if its level is 1, unless it is one of several such sections. */
function findTitleIndex(blocks: MarkdownBlock[]): number {
  const index = blocks.findIndex((block) => block.type === 'heading')
  const topHeadings = blocks.filter((block) => block.type === 'heading' && block.level === 1)
  if (blocks[index] !== topHeadings[0]) return -1
  return topHeadings.length === 1 || blocks[index + 1]?.type === 'heading' ? index : -1
}

/** Reads lists, tables and prose lines as rows. Section headings become categories. */
export function parseMarkdown(text: string): FileContent {
  const blocks = splitMarkdownBlocks(text)
  const titleIndex = findTitleIndex(blocks)
  const content: FileContent = { rows: [] }
  let section = ''
  for (const [index, block] of blocks.entries()) {
    if (block.type === 'heading') {
      if (index === titleIndex) content.name = toPlainText(block.text)
      else section = toPlainText(block.text)
    } else if (block.type === 'table') {
      const lines = block.lines.map((cells) => cells.map(toPlainText))
      const table = parseGridBody(block.header.map(toPlainText), lines)
      content.categoryLabel ??= table.categoryLabel
      content.itemLabel ??= table.itemLabel
      for (const row of table.rows) content.rows.push({ ...row, category: row.category || section })
    } else {
      content.rows.push(parseLine(block.text, section))
    }
  }
  return content
}
