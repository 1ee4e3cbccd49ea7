import { act, fireEvent, screen } from '@testing-library/react-native'
import { addRows } from '@/features/grid/rowCommands'
import { updateTable } from '@/features/tables/tableCommands'
import { createNumberedItems } from '../../../test/createNumberedItems'
import {
  createTestServices,
  flushPendingWork,
  pressButton,
  pressByRole,
  renderApp,
  type TestServices,
} from '../../../test/renderApp'
import { parseRowNotation, readRows, seedTable } from '../../../test/tableHelpers'

let services: TestServices

beforeEach(() => {
  services = createTestServices()
})

async function searchTables(query: string) {
  await renderApp(services, '/search')
  await fireEvent.changeText(await screen.findByRole('searchbox'), query)
  await flushPendingWork()
}

/** Returns the table names and row labels of the results, in display order. */
function getResultLabels() {
  return screen
    .getAllByRole(/heading|checkbox/)
    .map((element) => element.props.accessibilityLabel ?? element.props.children)
}

test('acceptance 8: matches in two tables are listed under their tables', async () => {
  await seedTable(services, 'Lisbon trip', ['Passport', 'Phone charger'])
  await seedTable(services, 'Work bag', ['Laptop charger', 'Badge'])
  await renderApp(services)

  await pressButton('Search all tables')
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'CHARGER')

  await screen.findByText('2 matches in 2 tables')
  expect(getResultLabels()).toEqual(['Lisbon trip', 'Phone charger', 'Work bag', 'Laptop charger'])
})

test.each([
  ['item', 'fraiche', 'fraîche'],
  ['category', 'DAI', 'Dai'],
])('a match in the %s is a separate text element', async (_column, query, expectedText) => {
  await seedTable(services, 'Groceries', ['Dairy/Crème fraîche'])

  await searchTables(query)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a query without a match shows "No matches"', async () => {
  await seedTable(services, 'Groceries', ['Milk'])

  await searchTables('charger')

  expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen()
})

test('clearing the query returns to the prompt', async () => {
  await seedTable(services, 'Groceries', ['Milk'])
  await searchTables('milk')

  await pressButton('Clear search')

  expect(getResultLabels()).toEqual(['Find any row'])
})

test('a row that is added meanwhile appears in the results', async () => {
  const tableId = await seedTable(services, 'Groceries', ['Milk'])
  await searchTables('milk')

  await act(() => addRows(services, { tableId, rows: [parseRowNotation('Oat milk')] }))

  expect(await screen.findByRole('checkbox', { name: 'Oat milk' })).toBeOnTheScreen()
})

test('the summary counts the matches beyond the first page', async () => {
  await seedTable(services, 'Stockroom', createNumberedItems(2000))
  await seedTable(services, 'Daycare bag', ['Comfort item'])

  await searchTables('item')

  expect(await screen.findByText('2,001 matches in 2 tables')).toBeOnTheScreen()
})

describe('the checkbox of a result', () => {
  test('checks the row', async () => {
    const tableId = await seedTable(services, 'Groceries', ['Milk', 'Eggs'])
    await searchTables('milk')

    await pressByRole('checkbox', 'Milk')

    expect(await readRows(services, tableId)).toEqual(['Milk*', 'Eggs'])
  })

  test('reports a failed write', async () => {
    await seedTable(services, 'Groceries', ['Milk'])
    await searchTables('milk')
    services.connection.isDiskFull = true

    await pressByRole('checkbox', 'Milk')

    expect(screen.getByText('Couldn’t save your change. Try again.')).toBeOnTheScreen()
  })
})

describe('a result opens its table and marks its row', () => {
  test('at row 1,900', async () => {
    await seedTable(services, 'Stockroom', createNumberedItems(2000))
    await searchTables('1900')

    await pressButton('Item 1900, in Stockroom')

    expect(await screen.findByHintText('Search result')).toHaveAccessibleName('Item 1900')
  })

  test.each([
    ['a filter', { filterCategory: 'Bakery' }],
    ['"Hide checked rows"', { hideChecked: true }],
  ])('when %s hides the row', async (_cause, changes) => {
    const tableId = await seedTable(services, 'Groceries', ['Bakery/Bread', 'Dairy/Milk*'])
    await updateTable(services, tableId, changes)
    await searchTables('milk')

    await pressButton('Milk, Dairy, in Groceries')

    expect(await screen.findByHintText('Search result')).toHaveAccessibleName('Milk, Dairy')
  })
})
