import { countMatchingRows, listMatchingRows } from '@/db/searchRepository'
import { deleteRow, setCellText } from '@/features/grid/rowCommands'
import { deleteTable, updateTable } from '@/features/tables/tableCommands'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { explainQueries } from '../../../test/explainQueries'
import {
  createDailySchedule,
  findRowId,
  formatRowNotation,
  seedTable,
} from '../../../test/tableHelpers'
import { FIRST_PAGE_SIZE, searchRows } from './searchQueries'

let context: TestContext

beforeEach(() => {
  context = createTestContext()
})

/** Returns each group as its table's name followed by its rows. */
async function searchGroups(query: string, limit = FIRST_PAGE_SIZE) {
  const { groups } = await searchRows(context, query, limit)
  return groups.map(({ table, rows }) => [table.name, ...rows.map(formatRowNotation)])
}

describe('searchRows', () => {
  test('groups matches by table, in creation order and then in manual order', async () => {
    await seedTable(context, 'Work', ['Phone charger', 'Badge', 'Laptop charger*'])
    await seedTable(context, 'Groceries', ['Milk'])
    await seedTable(context, 'Trip', ['Charger cables'])

    expect(await searchGroups('charger')).toEqual([
      ['Work', 'Phone charger', 'Laptop charger*'],
      ['Trip', 'Charger cables'],
    ])
  })

  test.each([
    ['FRAICHE', 'Dairy/Crème fraîche'],
    ['epicerie', 'Épicerie/Salt'],
    ['%', 'Cocoa 70%'],
    ['_', 'snake_case'],
    ["'", 'Kid’s hat'],
    ['牛乳', '低脂肪牛乳'],
  ])('%s finds only %s', async (query, expectedRow) => {
    const rows = [
      'Dairy/Crème fraîche',
      'Épicerie/Salt',
      'Cocoa 70%',
      'snake_case',
      'Kid’s hat',
      '低脂肪牛乳',
    ]
    await seedTable(context, 'Mixed', rows)

    expect(await searchGroups(query)).toEqual([['Mixed', expectedRow]])
  })

  test('finds nothing for a blank query', async () => {
    await seedTable(context, 'Groceries', ['Oat milk'])

    expect(await searchGroups(' ')).toEqual([])
  })

  test('omits a deleted row', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Milk', 'Oat milk'])
    await deleteRow(context, { tableId, rowId: await findRowId(context, tableId, 'Milk') })

    expect(await searchGroups('milk')).toEqual([['Groceries', 'Oat milk']])
  })

  test('omits the rows of a deleted table', async () => {
    await deleteTable(context, await seedTable(context, 'Groceries', ['Milk']))

    expect(await searchGroups('milk')).toEqual([])
  })

  test('includes a row that the filter hides', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Dairy/Milk', 'Bakery/Bread'])
    await updateTable(context, tableId, { filterCategory: 'Bakery' })

    expect(await searchGroups('milk')).toEqual([['Groceries', 'Dairy/Milk']])
  })

  test('finds a row by its edited text', async () => {
    const tableId = await seedTable(context, 'Groceries', ['Milk'])
    const rowId = await findRowId(context, tableId, 'Milk')
    await setCellText(context, { tableId, rowId, column: 'item', text: 'Kefir' })

    expect(await searchGroups('kefir')).toEqual([['Groceries', 'Kefir']])
  })

  test('returns a row as unchecked once its reset is due', async () => {
    await seedTable(context, 'Daycare', ['Hat*'], { schedule: createDailySchedule() })
    context.clock.setLocalTime('2027-03-02T05:00')

    expect(await searchGroups('hat')).toEqual([['Daycare', 'Hat']])
  })

  test('stops at the limit, across tables', async () => {
    await seedTable(context, 'First', ['Box 1', 'Box 2'])
    await seedTable(context, 'Second', ['Box 3', 'Box 4'])

    expect(await searchGroups('box', 3)).toEqual([
      ['First', 'Box 1', 'Box 2'],
      ['Second', 'Box 3'],
    ])
  })

  test.each([
    [1, true],
    [2, false],
  ])('with 2 matches and limit %d, hasMoreMatches is %s', async (limit, expected) => {
    await seedTable(context, 'Move', ['Box 1', 'Box 2'])

    expect((await searchRows(context, 'box', limit)).hasMoreMatches).toBe(expected)
  })

  test('reads matches in index order, so that a page never sorts all of them', async () => {
    const steps = await explainQueries(context.database, () =>
      listMatchingRows(context.database, 'box', FIRST_PAGE_SIZE),
    )

    expect(steps).toEqual([
      'SCAN tables USING INDEX tablesByCreationTime',
      'SEARCH matches USING INDEX liveRowsByPosition (tableId=?)',
    ])
  })
})

describe('countMatchingRows', () => {
  test('counts each matching row once for its table', async () => {
    const tripId = await seedTable(context, 'Trip', ['Chargers/Charger', 'Chargers/Cable', 'Hat'])
    const workId = await seedTable(context, 'Work', ['Charger'])
    await seedTable(context, 'Groceries', ['Milk'])

    expect(await countMatchingRows(context.database, 'charger')).toEqual(
      new Map([
        [tripId, 2],
        [workId, 1],
      ]),
    )
  })
})
