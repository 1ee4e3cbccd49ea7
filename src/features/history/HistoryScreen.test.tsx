import { screen } from '@testing-library/react-native'
import { deleteRow } from '@/features/grid/rowCommands'
import { deleteTable } from '@/features/tables/tableCommands'
import { getVisibleRows } from '../../../test/gridHelpers'
import { createTestServices, pressButton, renderApp } from '../../../test/renderApp'
import { createDailySchedule, findRowId, readRows, seedTable } from '../../../test/tableHelpers'

async function renderDeletedRow() {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Groceries', ['Oat milk', 'Eggs'])
  await deleteRow(services, { tableId, rowId: await findRowId(services, tableId, 'Oat milk') })
  await renderApp(services, '/history')
  return services
}

test('the empty state leads to the tables', async () => {
  await renderApp(createTestServices(), '/history')

  await pressButton('Go to Tables')

  expect(await screen.findByText('No tables yet')).toBeOnTheScreen()
})

test('lists the entries newest first under their days', async () => {
  const services = createTestServices()
  await deleteTable(services, await seedTable(services, 'Beach day'))
  services.clock.setLocalTime('2027-03-03T18:41')
  await deleteTable(services, await seedTable(services, 'Picnic'))
  await seedTable(services, 'Daycare bag', ['Hat*'], { schedule: createDailySchedule() })
  await seedTable(services, 'Gym bag', ['Towel*'], { schedule: createDailySchedule('21:00') })
  services.clock.setLocalTime('2027-03-04T07:00')

  await renderApp(services, '/history')

  const cells = await screen.findAllByRole(/heading|group/)
  expect(cells.map(({ props }) => props['aria-label'] ?? props.children)).toEqual([
    'History',
    'Today',
    'Reset 1 check, Daycare bag, 05:00',
    'Yesterday',
    'Reset 1 check, Gym bag, 21:00',
    'Deleted table, Picnic, 18:41',
    'Monday, March 1',
    'Deleted table, Beach day, 06:00',
  ])
})

test('Open, after Restore, shows the table with the restored row', async () => {
  await renderDeletedRow()

  await pressButton('Restore: Deleted “Oat milk”, Groceries')
  await pressButton('Open')

  expect(getVisibleRows()).toEqual(['Oat milk', 'Eggs'])
})

test('a restored entry shows Restored instead of its button', async () => {
  await renderDeletedRow()

  await pressButton(/^Restore:/)

  expect(screen.getByText('Restored')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Restore:/ })).toBeNull()
})

test('a failed restore is reported and can be retried', async () => {
  const { connection } = await renderDeletedRow()
  connection.isDiskFull = true

  await pressButton(/^Restore:/)

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Restore:/ })).toBeEnabled()
})

describe('a deleted table without an entry', () => {
  async function restoreDeletedTable() {
    const services = createTestServices()
    const tableId = await seedTable(services, 'Beach day', ['Towel'])
    await deleteTable(services, tableId)
    await services.connection.execAsync('DELETE FROM historyEntries')
    await renderApp(services, '/history')
    await pressButton('Restore: Deleted table, 1 row, Beach day')
    return { services, tableId }
  }

  test('is restored with its rows', async () => {
    const { services, tableId } = await restoreDeletedTable()

    expect(await readRows(services, tableId)).toEqual(['Towel'])
  })

  test('stays listed after it is restored', async () => {
    await restoreDeletedTable()

    expect(screen.getByText('Restored')).toBeOnTheScreen()
  })
})
