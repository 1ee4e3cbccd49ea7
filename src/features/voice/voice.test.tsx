import { act, screen } from '@testing-library/react-native'
import { deleteTable } from '@/features/tables/tableCommands'
import {
  createTestServices,
  flushPendingWork,
  pressButton,
  renderApp,
  setAppState,
} from '../../../test/renderApp'
import { readRows, seedTable } from '../../../test/tableHelpers'

// expo-router's testing library mocks this module.
const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener')

async function setUpTables() {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Groceries')
  await seedTable(services, 'Gym bag')
  await seedTable(services, 'Work bag')
  return { services, tableId, request: { id: '1', tableId, tableName: 'Groceries', text: 'Milk' } }
}

/** Launches the app, then delivers `url` as the system does. */
async function openLink(url: string) {
  const setup = await setUpTables()
  await renderApp(setup.services)
  const initialDump = setup.services.connection.dumpTables()
  await act(() => addEventListener.mock.lastCall?.[1]({ url }))
  await flushPendingWork()
  return { ...setup, initialDump }
}

describe('a queued request', () => {
  test('is stored at launch', async () => {
    const { services, tableId, request } = await setUpTables()
    services.voiceAssistant.queueRequest(request)

    await renderApp(services)

    expect(await readRows(services, tableId)).toEqual(['Milk'])
  })

  test('is stored while the app runs', async () => {
    const { services, tableId, request } = await setUpTables()
    await renderApp(services)

    services.voiceAssistant.queueRequest(request)
    await flushPendingWork()

    expect(await readRows(services, tableId)).toEqual(['Milk'])
  })

  test('is reported when its table was deleted', async () => {
    const { services, tableId, request } = await setUpTables()
    services.voiceAssistant.queueRequest(request)
    await deleteTable(services, tableId)

    await renderApp(services)

    expect(await screen.findByText(/^“Groceries” was full or deleted/)).toBeOnTheScreen()
  })

  test('is retried on return to the foreground after a failed write', async () => {
    const { services, tableId, request } = await setUpTables()
    await renderApp(services)
    services.connection.isDiskFull = true
    services.voiceAssistant.queueRequest(request)
    await screen.findByText(/^Couldn’t save a row from Siri/)

    services.connection.isDiskFull = false
    await setAppState('active')

    expect(await readRows(services, tableId)).toEqual(['Milk'])
  })
})

test('the tables are published to the assistant when the app becomes inactive', async () => {
  const { services } = await setUpTables()
  await renderApp(services)

  await setAppState('inactive')

  const names = services.voiceAssistant.publishedTables.map((table) => table.name)
  expect(names).toEqual(['Groceries', 'Gym bag', 'Work bag'])
})

describe('the add-row link', () => {
  test('writes nothing before the tap', async () => {
    const { services, initialDump } = await openLink('retick://add-row?table=groceries&text=milk')

    await screen.findByRole('button', { name: 'Add 1 row to Groceries' })

    expect(services.connection.dumpTables()).toEqual(initialDump)
  })

  test.each(['milk', 'salt & pepper', '2% milk', 'C++ book #2', 'crème 🥛'])(
    'adds "%s" on one tap',
    async (text) => {
      const { services, tableId } = await openLink(
        `retick://add-row?table=GROC%C3%89RIES&text=${encodeURIComponent(text)}`,
      )

      await pressButton('Add 1 row to Groceries')

      expect(await readRows(services, tableId)).toEqual([text])
    },
  )

  test('returns to Tables on Cancel after it launched the app', async () => {
    const { services } = await setUpTables()
    await renderApp(services, '/add-row?text=milk')

    await pressButton('Cancel')

    expect(await screen.findByRole('heading', { name: 'Tables' })).toBeOnTheScreen()
  })

  test('selects the default table when it names none', async () => {
    await openLink('retick://add-row?text=milk')

    expect(await screen.findByRole('radio', { name: 'Groceries, Default' })).toBeChecked()
  })

  test.each([
    ['hardware', 'Table not found'],
    ['bag', 'Which table?'],
  ])('answers the table name "%s" with "%s" and selects none', async (tableName, expectedText) => {
    await openLink(`retick://add-row?table=${tableName}&text=milk`)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Choose a table' })).toBeDisabled()
  })
})

test.each([
  ['retick://add-row', 'Nothing to add'],
  ['retick://add-row?table=Groceries&text=%20', 'Nothing to add'],
  ['retick://add-row?text=milk&text=eggs', 'Nothing here'],
  ['retick://add-row?text=%E0%A4%A', 'Add to a table'],
  ['retick://share?text=milk', 'Nothing to add'],
  ['retick://dataUrl=other#unknown', 'Nothing here'],
  ['retick://no/such/route', 'Nothing here'],
  ['retick://%E0%A4%A', 'Nothing here'],
])('the malformed link %s shows "%s" and writes nothing', async (url, expectedHeading) => {
  const { services, initialDump } = await openLink(url)

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  expect(services.connection.dumpTables()).toEqual(initialDump)
})
