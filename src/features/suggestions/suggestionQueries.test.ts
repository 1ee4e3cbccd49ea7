import type { TextColumn } from '@/domain/row'
import { deleteRow, setCellText } from '@/features/grid/rowCommands'
import { deleteTable } from '@/features/tables/tableCommands'
import { saveTableAsTemplate } from '@/features/templates/templateCommands'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { explainQueries } from '../../../test/explainQueries'
import { createDailySchedule, findRowId, seedTable } from '../../../test/tableHelpers'
import { listSuggestions } from './suggestionQueries'

let context: TestContext

beforeEach(() => {
  context = createTestContext()
})

async function listTexts(tableId: string, column: TextColumn, text: string, rowId = 'draft') {
  const suggestions = await listSuggestions(context, { tableId, rowId, column, text })
  return suggestions.map((suggestion) => suggestion.text)
}

async function listItemActions(tableId: string, text: string) {
  const suggestions = await listSuggestions(context, {
    tableId,
    rowId: 'draft',
    column: 'item',
    text,
  })
  return suggestions.map((suggestion) => suggestion.action)
}

describe('in a Category cell', () => {
  test.each([
    ['an empty cell gets every category, most used first', '', ['Dairy', 'Bakery', 'Déli']],
    ['typed text gets the categories that start with it', 'DE', ['Déli']],
    ['a whole category gets the other categories', 'Dairy', ['Bakery', 'Déli']],
    ['the categories of other tables are omitted', 'Tech', []],
  ])('%s', async (_title, text, expectedTexts) => {
    await seedTable(context, 'Trip', ['Tech/Charger'])
    const rows = ['Bakery/Bread', 'Dairy/Milk', 'Dairy/Eggs', 'Déli/Ham', 'Salt']
    const tableId = await seedTable(context, 'Groceries', rows)

    expect(await listTexts(tableId, 'category', text)).toEqual(expectedTexts)
  })

  test('the most recently assigned category comes first', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Dairy/Milk', 'Dairy/Eggs', 'Bread'])
    const rowId = await findRowId(context, tableId, 'Bread')
    context.clock.advanceMinutes(1)
    await setCellText(context, { tableId, rowId, column: 'category', text: 'Bakery' })

    expect(await listTexts(tableId, 'category', '')).toEqual(['Bakery', 'Dairy'])
  })
})

describe('in an Item cell', () => {
  test('an empty cell gets no suggestion', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Quinoa'])

    expect(await listTexts(tableId, 'item', ' ')).toEqual([])
  })

  test('items from all tables come most used first', async () => {
    await seedTable(context, 'Party', ['Quiche', 'Quinoa', 'Salad'])
    const tableId = await seedTable(context, 'Groceries', ['Quinoa'])

    expect(await listTexts(tableId, 'item', 'qu')).toEqual(['Quinoa', 'Quiche'])
  })

  test('spellings of one item merge into the latest', async () => {
    await seedTable(context, 'Party', ['jalapeno'])
    context.clock.advanceMinutes(1)
    const tableId = await seedTable(context, 'Groceries', ['Jalapeño'])

    expect(await listTexts(tableId, 'item', 'JAL')).toEqual(['Jalapeño'])
  })

  test('items of the built-in templates follow the user’s own', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Gravy', 'Granola'])

    expect(await listTexts(tableId, 'item', 'Gra')).toEqual(['Granola', 'Gravy', 'Grapes'])
  })

  test('a saved template supplies its items', async () => {
    const partyId = await seedTable(context, 'Party', ['Deli/Quiche'])
    await saveTableAsTemplate(context, partyId)
    await deleteTable(context, partyId)
    const tableId = await seedTable(context, 'Groceries')

    expect(await listItemActions(tableId, 'qu')).toEqual([
      { kind: 'fill', text: 'Quiche', category: 'Deli' },
    ])
  })

  test('deleted rows and tables supply nothing', async () => {
    await deleteTable(context, await seedTable(context, 'Party', ['Quiche']))
    const tableId = await seedTable(context, 'Groceries', ['Quinoa*'])
    await deleteRow(context, { tableId, rowId: await findRowId(context, tableId, 'Quinoa') })

    expect(await listTexts(tableId, 'item', 'qu')).toEqual([])
  })

  test('the edited row is not its own suggestion', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Quinoa*'])
    const rowId = await findRowId(context, tableId, 'Quinoa')

    expect(await listTexts(tableId, 'item', 'Quino', rowId)).toEqual([])
  })

  test.each([
    ['the row has a category', 'Grains/Quinoa', 'Pantry/Quinoa', []],
    ['the item never had a category', 'Quinoa', 'Quinoa', []],
    ['it would fill the empty category', 'Grains/Quinoa', 'Quinoa', ['Quinoa']],
  ])('the cell’s own text when %s', async (_title, earlierRow, editedRow, expectedTexts) => {
    await seedTable(context, 'Earlier list', [earlierRow])
    const tableId = await seedTable(context, 'Groceries', [editedRow])
    const rowId = await findRowId(context, tableId, 'Quinoa')

    expect(await listTexts(tableId, 'item', 'Quinoa', rowId)).toEqual(expectedTexts)
  })

  test('an item carries the last category that it had', async () => {
    for (const row of ['Pantry/Quinoa', 'Grains/Quinoa', 'Quinoa']) {
      await seedTable(context, 'Earlier list', [row])
      context.clock.advanceMinutes(1)
    }
    const tableId = await seedTable(context, 'Groceries')

    expect(await listItemActions(tableId, 'qu')).toEqual([
      { kind: 'fill', text: 'Quinoa', category: 'Grains' },
    ])
  })

  test('an item that is checked in this table is offered only for unchecking', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Milk*'])
    const rowId = await findRowId(context, tableId, 'Milk')

    expect(await listItemActions(tableId, 'mil')).toEqual([{ kind: 'uncheck', rowId }])
  })

  test('an item that is checked in another table fills the cell', async () => {
    await seedTable(context, 'Party', ['Quiche*'])
    const tableId = await seedTable(context, 'Groceries')

    expect(await listItemActions(tableId, 'qu')).toEqual([
      { kind: 'fill', text: 'Quiche', category: '' },
    ])
  })

  test('an item whose check has expired fills the cell', async () => {
    const tableId = await seedTable(context, 'Lunch', ['Quiche*'], {
      schedule: createDailySchedule(),
    })
    context.clock.setLocalTime('2027-03-02T05:00')

    expect(await listItemActions(tableId, 'qu')).toEqual([
      { kind: 'fill', text: 'Quiche', category: '' },
    ])
  })

  test('no query scans the rows of all tables or templates', async () => {
    const tableId = await seedTable(context, 'Groceries')

    const steps = await explainQueries(context.database, () => listTexts(tableId, 'item', 'm'))

    expect(steps.filter((step) => /checklistRows|templateRows/.test(step))).toEqual([
      'SEARCH checklistRows USING INDEX liveRowsByPosition (tableId=?)',
      'SEARCH checklistRows USING INDEX liveRowsByFoldedItem (tableId=? AND foldedItem>? AND foldedItem<?)',
      'SEARCH templateRows USING INDEX templateRowsByFoldedItem (foldedItem>? AND foldedItem<?)',
      'SEARCH checklistRows USING INDEX sqlite_autoindex_checklistRows_1 (tableId=? AND id=?)',
    ])
  })

  describe('among 4,000 items with one prefix', () => {
    async function seedBoxes() {
      const items = Array.from({ length: 4000 }, (_, index) => `Box ${1000 + index}`)
      await seedTable(context, 'Attic', items.slice(0, 2000))
      return seedTable(context, 'Cellar', items.slice(2000))
    }

    test('ten are suggested', async () => {
      expect(await listTexts(await seedBoxes(), 'item', 'box')).toHaveLength(10)
    })

    test('a longer prefix reaches the last', async () => {
      expect(await listTexts(await seedBoxes(), 'item', 'box 4999')).toEqual(['Box 4999'])
    })
  })
})
