import type { RowContent } from '../row'
import { joinCells, type CellGrid } from './cellGrid'
import type { FileContent } from './tableContent'

export function isTodoistGrid([header = []]: CellGrid): boolean {
  return header[0] === 'TYPE' && header[1] === 'CONTENT' && header.includes('INDENT')
}

/** In a Todoist export, the first column tells whether a line is a section, a task or a note. */
export function parseTodoistGrid([header = [], ...lines]: CellGrid): FileContent {
  const textIndexes = ['CONTENT', 'DESCRIPTION', 'DATE'].map((label) => header.indexOf(label))
  const rows: RowContent[] = []
  let category = ''
  for (const cells of lines) {
    const [type, content = ''] = cells
    const item = joinCells(textIndexes.map((index) => cells[index] ?? ''))
    if (type === 'section') category = content
    else if (type !== 'meta' && item !== '') rows.push({ checked: false, category, item })
  }
  return { rows }
}
