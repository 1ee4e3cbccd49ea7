import assert from 'node:assert'
import { formatPrintHtml } from '@/domain/formats/formatPrintHtml'
import { updateTable } from '@/features/tables/tableCommands'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import exportVersion1 from '../../../test/fixtures/exportVersion1.json'
import { seedInspection } from '../../../test/seedInspection'
import { seedTable } from '../../../test/tableHelpers'
import { createExportFile, loadExportSource, type ExportFormat } from './exportFile'

const MARKUP_ROW = { checked: false, category: '', item: '<b>2*3*4</b>' }

let context: TestContext

beforeEach(() => {
  context = createTestContext()
})

async function loadSource(tableId: string) {
  const source = await loadExportSource(context, tableId)
  assert(source)
  return source
}

async function exportTable(tableId: string, format: ExportFormat) {
  return createExportFile(await loadSource(tableId), format, context.clock.getTime().localTime)
}

describe('CSV', () => {
  test('has a byte-order mark, a header and RFC 4180 quoting', async () => {
    const tableId = await seedTable(context, 'Kitchen', ['Pans/12" skillet*', 'Salt, coarse'])

    expect((await exportTable(tableId, 'csv')).text).toBe(
      '\ufeffchecked,Category,Item\r\ntrue,Pans,"12"" skillet"\r\nfalse,,"Salt, coarse"\r\n',
    )
  })

  test.each([
    ['=1+1', "'=1+1"],
    ['+4 °C', "'+4 °C"],
    ['-18 °C', "'-18 °C"],
    ['@home', "'@home"],
    ["''=1+1", "'''=1+1"],
    ["'90s", "'90s"],
  ])('writes the cell or label %s as %s', async (text, expected) => {
    const tableId = await seedTable(context, 'List', [text], { itemLabel: text })

    expect((await exportTable(tableId, 'csv')).text).toBe(
      `\ufeffchecked,Category,${expected}\r\nfalse,,${expected}\r\n`,
    )
  })
})

describe('Markdown', () => {
  test('has a title and one task per row', async () => {
    const tableId = await seedTable(context, 'Gym bag', ['Towel*', 'Feet/Socks & shoes'])

    expect((await exportTable(tableId, 'markdown')).text).toBe(
      '# Gym bag\n- [x] Towel\n- [ ] Socks & shoes (Feet)\n',
    )
  })

  test('escapes markup', async () => {
    const tableId = await seedTable(context, 'List', [], { rows: [MARKUP_ROW] })

    expect((await exportTable(tableId, 'markdown')).text).toContain(String.raw`\<b\>2\*3\*4\</b\>`)
  })

  test('escapes a parenthesis that would read as a category', async () => {
    const tableId = await seedTable(context, 'List', ['Lighter (2+)'])

    expect((await exportTable(tableId, 'markdown')).text).toContain(String.raw`Lighter \(2+)`)
  })
})

describe('JSON', () => {
  test('matches the version 1 format, without deleted rows', async () => {
    const tableId = await seedInspection(context)

    expect(JSON.parse((await exportTable(tableId, 'json')).text)).toEqual(exportVersion1)
  })
})

describe('print', () => {
  test('escapes markup', async () => {
    const tableId = await seedTable(context, 'List', [], { rows: [MARKUP_ROW] })

    expect(formatPrintHtml(await loadSource(tableId))).toContain('&lt;b&gt;2*3*4&lt;/b&gt;')
  })

  test('omits the category column if no row has a category', async () => {
    const tableId = await seedTable(context, 'List', ['Towel'])

    expect(formatPrintHtml(await loadSource(tableId))).not.toContain('Category')
  })
})

describe('file name', () => {
  test.each([
    ['Дом/Дача', 'Дом-Дача-2027-03-01.csv'],
    ['../a:b?', '_.-a-b--2027-03-01.csv'],
    ['a'.repeat(60), `${'a'.repeat(60)}-2027-03-01.csv`],
  ])('of the table %s is %s', async (name, expected) => {
    expect((await exportTable(await seedTable(context, name), 'csv')).name).toBe(expected)
  })

  test('fits in 255 bytes', async () => {
    const { name } = await exportTable(await seedTable(context, '🎒'.repeat(60)), 'json')

    expect(Buffer.byteLength(name)).toBe(252)
  })

  test('has the local date', async () => {
    context.clock.setTimeZone('America/Los_Angeles')
    context.clock.setLocalTime('2027-01-08T23:30')
    const tableId = await seedTable(context, 'Gym bag')

    expect((await exportTable(tableId, 'markdown')).name).toBe('Gym bag-2027-01-08.md')
  })
})

test('exports every row of a filtered table, in its sort order', async () => {
  const tableId = await seedTable(context, 'Shop', ['Dairy/Eggs*', 'Bakery/Bread', 'Dairy/Milk'])
  await updateTable(context, tableId, {
    filterCategory: 'Dairy',
    hideChecked: true,
    sortColumn: 'item',
    sortDirection: 'desc',
  })

  expect((await loadSource(tableId)).rows.map((row) => row.item)).toEqual(['Milk', 'Eggs', 'Bread'])
})
