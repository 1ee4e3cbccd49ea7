import { screen } from '@testing-library/react-native'
import { blockDatabase } from '../../../test/blockDatabase'
import { changeCellText, getCellInput, pressReturn, renderTable } from '../../../test/gridHelpers'
import { pressButton } from '../../../test/renderApp'
import { readRows } from '../../../test/tableHelpers'

async function typeNewItem(text: string) {
  await pressButton('Add row')
  await changeCellText(text)
}

test('picking an item also fills an empty category', async () => {
  const { services, tableId } = await renderTable(['Bread'])
  await typeNewItem('Gr')

  await pressButton('Use “Greek yogurt”')

  expect(await readRows(services, tableId)).toEqual(['Bread', 'Dairy/Greek yogurt'])
})

test('picking an item keeps a category that the row has', async () => {
  const { services, tableId } = await renderTable(['Breakfast/'])
  await pressButton('Item: Empty')
  await changeCellText('Gr')

  await pressButton('Use “Greek yogurt”')

  expect(await readRows(services, tableId)).toEqual(['Breakfast/Greek yogurt'])
})

test('picking a category fills the Category cell', async () => {
  const { services, tableId } = await renderTable(['Dairy/Milk', 'Eggs'])
  await pressButton('Category: Empty')

  await pressButton('Use “Dairy”')

  expect(await readRows(services, tableId)).toEqual(['Dairy/Milk', 'Dairy/Eggs'])
})

test('picking a checked item unchecks it and adds no row', async () => {
  const { services, tableId } = await renderTable(['Milk*', 'Bread'])
  await typeNewItem('mi')

  await pressButton('Uncheck “Milk”')
  await pressButton('Done')

  expect(await readRows(services, tableId)).toEqual(['Milk', 'Bread'])
})

test('Return stores the typed text and applies no suggestion', async () => {
  const { services, tableId } = await renderTable(['Dairy/Milk*'])
  await typeNewItem('Milk')
  await screen.findByRole('button', { name: 'Uncheck “Milk”' })

  await pressReturn()

  expect(await readRows(services, tableId)).toEqual(['Dairy/Milk*', 'Milk'])
})

describe('while a query is waiting for the database', () => {
  test('typed text appears at once', async () => {
    const { services } = await renderTable(['Bread'])
    blockDatabase(services)

    await typeNewItem('Gr')

    expect(getCellInput()).toHaveDisplayValue('Gr')
  })

  test('the suggestions of the previous cell are removed', async () => {
    const { services } = await renderTable(['Dairy/Milk', 'Eggs'])
    await pressButton('Category: Empty')
    await screen.findByRole('button', { name: 'Use “Dairy”' })
    blockDatabase(services)

    await pressButton('Switch column')

    expect(screen.queryByRole('button', { name: 'Use “Dairy”' })).toBeNull()
  })

  test('only the last of several keystrokes is queried afterwards', async () => {
    const { services } = await renderTable(['Bread'])
    const queryAll = jest.spyOn(services.database, 'queryAll')
    const unblockDatabase = blockDatabase(services)
    const prefixes = ['g', 'gr', 'gra', 'grap']
    await pressButton('Add row')
    for (const prefix of prefixes) await changeCellText(prefix)

    await unblockDatabase()
    await screen.findByRole('button', { name: 'Use “Grapes”' })

    const parameters = queryAll.mock.calls.flatMap(([, values]) => values)
    expect(prefixes.filter((prefix) => parameters.includes(prefix))).toEqual(['grap'])
  })
})
