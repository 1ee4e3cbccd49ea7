import { act, render, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Dimensions } from 'react-native'
import { NewerDatabaseError } from '@/db/migrate'
import * as tableSummaryRepository from '@/db/tableSummaryRepository'
import {
  changeFieldText,
  createTestServices,
  flushPendingWork,
  longPressByRole,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'
import { CrashScreen } from './CrashScreen'

function setWindowWidth(width: number) {
  return act(() => Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } }))
}

async function launchApp(width: number, location = '/') {
  const services = createTestServices()
  await seedTable(services, 'Gym bag', ['Towel', 'Shoes'])
  await seedTable(services, 'Groceries', ['Milk'])
  await setWindowWidth(width)
  await renderApp(services, location)
}

describe('on a phone', () => {
  test('a check does not query the covered Tables screen', async () => {
    const listTableSummaries = jest.spyOn(tableSummaryRepository, 'listTableSummaries')
    await launchApp(390)
    await pressButton(/^Gym bag/)

    await pressByRole('checkbox', /Towel/)

    expect(listTableSummaries).toHaveBeenCalledTimes(1)
  })

  test('Tables shows the new count after going back', async () => {
    await launchApp(390)
    await pressButton(/^Gym bag/)
    await pressByRole('checkbox', /Towel/)

    await pressButton('Back')

    expect(await screen.findByRole('button', { name: 'Gym bag, 1 of 2 checked' })).toBeOnTheScreen()
  })

  test('a link closes the sheet of the previous screen', async () => {
    await launchApp(390)
    await longPressByRole('button', /^Gym bag/)

    await act(() => router.navigate('/new-table'))

    expect(await screen.findByRole('heading', { name: 'New table' })).toBeOnTheScreen()
  })

  test('an unknown route leads back to Tables', async () => {
    await launchApp(390, '/unknown')

    await pressButton('Go to Tables')

    expect(screen.getByRole('tab', { name: 'Tables' })).toBeSelected()
  })
})

describe('on a tablet', () => {
  beforeEach(async () => {
    await launchApp(1180)
    await pressButton(/^Gym bag/)
  })

  test('a check updates the count in the sidebar', async () => {
    await pressByRole('checkbox', /Towel/)

    expect(screen.getByRole('button', { name: 'Gym bag, 1 of 2 checked' })).toBeSelected()
  })

  test('opening another table shows its rows', async () => {
    await pressButton(/^Groceries/)

    expect(await screen.findByRole('checkbox', { name: /Milk/ })).toBeOnTheScreen()
  })

  test('opening another table replaces the stack above the first screen', async () => {
    await pressButton('Search all tables')
    await pressButton(/^Groceries/)

    await act(() => router.back())

    expect(await screen.findByRole('heading', { name: 'Pick a table' })).toBeOnTheScreen()
  })

  test('a tab replaces the open table', async () => {
    await pressByRole('tab', 'Settings')

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  })

  test('resizing to one pane keeps typed text', async () => {
    await pressButton('New table')
    await changeFieldText('Table name', 'Lisbon')

    await setWindowWidth(600)
    await flushPendingWork()

    expect(screen.getByLabelText('Table name')).toHaveDisplayValue('Lisbon')
  })

  test('resizing to one pane keeps the name in the rename sheet', async () => {
    await longPressByRole('button', /^Groceries/)
    await pressButton('Rename')
    await changeFieldText('Name', 'Market')

    await setWindowWidth(600)
    await flushPendingWork()

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Market')
  })

  test('deleting the open table from the sidebar closes it', async () => {
    await longPressByRole('button', /^Gym bag,/)

    await pressButton('Delete table')

    expect(await screen.findByRole('heading', { name: 'Pick a table' })).toBeOnTheScreen()
  })
})

describe('after a failure', () => {
  async function launchWithDatabaseError(error: Error) {
    const services = createTestServices()
    jest.spyOn(services.database, 'queryAll').mockRejectedValueOnce(error)
    await renderApp(services)
  }

  test('Retry opens the database again', async () => {
    await launchWithDatabaseError(new Error('disk I/O error'))

    await pressButton('Retry')

    expect(await screen.findByRole('heading', { name: 'No tables yet' })).toBeOnTheScreen()
  })

  test('a database from a newer version asks for an update', async () => {
    await launchWithDatabaseError(new NewerDatabaseError(9, 5))

    expect(screen.getByRole('heading', { name: 'Update Retick' })).toBeOnTheScreen()
  })

  test('the crash screen retries the render', async () => {
    const retry = jest.fn()
    await render(<CrashScreen error={new Error('Render failed')} retry={retry} />)

    await pressButton('Retry')

    expect(retry).toHaveBeenCalledTimes(1)
  })
})
