import * as fc from 'fast-check'
import { MAX_CELL_LENGTHS, MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../limits'
import { parseTableFile } from '../parseTableFile'
import type { RowContent } from '../row'
import { createDefaultTable, INITIAL_LOCAL_STATE, type TableDetails } from '../table'
import { toSingleLine, truncateText } from '../text'
import { decodeText } from './decodeText'
import { formatCsv } from './formatCsv'
import { formatJson } from './formatJson'
import { formatMarkdown } from './formatMarkdown'
import type { ExportSource } from './tableContent'

const OPTIONS = { seed: 1, numRuns: 1000 }
const SYNTAX = [...' ,;|"\'=+-@#*_~`\\()[]<>&!', ' (', '[x]', '&amp;', '<!--', '-->', '```', '1.']
const KEYWORDS = ['true', 'checked', 'Category', 'Item', 'Done', 'Total', 'sep=', '0', '1']

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  const fragment = fc.oneof(
    fc.constantFrom(...SYNTAX),
    fc.constantFrom(...KEYWORDS),
    fc.string({ unit: 'binary', maxLength: 3 }),
  )
  return fc
    .array(fragment)
    .map((fragments) => truncateText(toSingleLine(fragments.join('')), maxLength).trim())
}

const labelArbitrary = createTextArbitrary(MAX_LABEL_LENGTH).filter(Boolean)
const nameArbitrary = createTextArbitrary(MAX_NAME_LENGTH).filter(Boolean)
const labelsArbitrary = fc.record({ categoryLabel: labelArbitrary, itemLabel: labelArbitrary })
const rowsArbitrary = fc.array(
  fc
    .record({
      checked: fc.boolean(),
      category: createTextArbitrary(MAX_CELL_LENGTHS.category),
      item: createTextArbitrary(MAX_CELL_LENGTHS.item),
    })
    .filter((row) => row.item !== '' || row.category !== ''),
  { minLength: 1 },
)

function createSource(rows: RowContent[], details: Partial<TableDetails>): ExportSource {
  return {
    table: { ...createDefaultTable('table', 0), ...INITIAL_LOCAL_STATE, ...details },
    rows: rows.map((row, index) => ({ ...row, id: String(index), position: index, updatedAt: 0 })),
  }
}

describe('export, then import', () => {
  test('CSV keeps any rows and column labels', () => {
    const property = fc.property(rowsArbitrary, labelsArbitrary, (rows, labels) => {
      const text = formatCsv(createSource(rows, labels))
      expect(parseTableFile('List.csv', text)).toEqual({ name: 'List', ...labels, rows })
    })

    fc.assert(property, OPTIONS)
  })

  test('a CSV file keeps the rows of a table whose default labels are swapped', () => {
    const rows = [{ checked: true, category: 'Milk', item: 'Dairy' }]
    const text = formatCsv(createSource(rows, { categoryLabel: 'Item', itemLabel: 'Category' }))

    expect(parseTableFile('List.csv', decodeText(Buffer.from(text))).rows).toEqual(rows)
  })

  test.each([
    ['Markdown', 'List.md', formatMarkdown],
    ['JSON', 'List.json', formatJson],
  ])('%s keeps any rows and table name', (_, fileName, formatText) => {
    const property = fc.property(rowsArbitrary, nameArbitrary, (rows, name) => {
      const text = formatText(createSource(rows, { name }))
      expect(parseTableFile(fileName, text)).toMatchObject({ name, rows })
    })

    fc.assert(property, OPTIONS)
  })
})
