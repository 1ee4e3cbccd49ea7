import { listHistoryEntries } from '@/db/historyRepository'
import { listLiveTables } from '@/db/tableRepository'
import { updateSettings } from '@/features/app/updateSettings'
import { deleteTable, updateTable } from '@/features/tables/tableCommands'
import { FakeVoiceAssistant } from '../../../dev/fakes/FakeVoiceAssistant'
import { FakeWidgetHost } from '../../../dev/fakes/FakeWidgetHost'
import { createNumberedItems } from '../../../test/createNumberedItems'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { createDailySchedule, findRowId, readRows, seedTable } from '../../../test/tableHelpers'
import { publishVoiceTables, storePendingVoiceRequests } from './voiceCommands'

async function setUpGroceries(rows = ['Eggs']) {
  const voiceAssistant = new FakeVoiceAssistant()
  const context = { ...createTestContext(), voiceAssistant, widgetHost: new FakeWidgetHost() }
  const tableId = await seedTable(context, 'Groceries', rows, { schedule: createDailySchedule() })
  const queueRequest = (id: string, text: string) =>
    voiceAssistant.queueRequest({ id, tableId, tableName: 'Groceries', text })
  return { context, voiceAssistant, tableId, queueRequest }
}

async function readTables(context: TestContext) {
  const tables = await listLiveTables(context.database)
  return Promise.all(tables.map(async ({ id, name }) => [name, await readRows(context, id)]))
}

describe('storePendingVoiceRequests', () => {
  test('appends the rows in the order in which they were spoken', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')
    queueRequest('2', 'Bread')

    await storePendingVoiceRequests(context)

    expect(await readRows(context, tableId)).toEqual(['Eggs', 'Milk', 'Bread'])
  })

  test('empties the queue', async () => {
    const { context, voiceAssistant, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')

    await storePendingVoiceRequests(context)

    expect(await voiceAssistant.getPendingRequests()).toEqual([])
  })

  test.each([
    ['  Milk ', ['Milk']],
    ['Milk\nand honey', ['Milk and honey']],
    ['- 5 degrees', ['- 5 degrees']],
    [' \n ', []],
  ])('stores %j as %j', async (text, expectedRows) => {
    const { context, tableId, queueRequest } = await setUpGroceries([])
    queueRequest('1', text)

    await storePendingVoiceRequests(context)

    expect(await readRows(context, tableId)).toEqual(expectedRows)
  })

  test('a request delivered twice adds one row', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')
    await storePendingVoiceRequests(context)

    queueRequest('1', 'Milk')
    await storePendingVoiceRequests(context)

    expect(await readRows(context, tableId)).toEqual(['Eggs', 'Milk'])
  })

  test('two concurrent runs add one row', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')

    await Promise.all([storePendingVoiceRequests(context), storePendingVoiceRequests(context)])

    expect(await readRows(context, tableId)).toEqual(['Eggs', 'Milk'])
  })

  test('a request whose write failed is stored by the next run', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')
    context.connection.isDiskFull = true
    await expect(storePendingVoiceRequests(context)).rejects.toThrow('disk is full')

    context.connection.isDiskFull = false
    await storePendingVoiceRequests(context)

    expect(await readRows(context, tableId)).toEqual(['Eggs', 'Milk'])
  })

  test('a request follows its renamed table', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')
    await updateTable(context, tableId, { name: 'Shopping' })

    await storePendingVoiceRequests(context)

    expect(await readTables(context)).toEqual([['Shopping', ['Eggs', 'Milk']]])
  })

  test('requests for a deleted table go to one new table with its name', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    queueRequest('1', 'Milk')
    queueRequest('2', 'Bread')
    await deleteTable(context, tableId)

    await storePendingVoiceRequests(context)

    expect(await readTables(context)).toEqual([['Groceries', ['Milk', 'Bread']]])
  })

  test('a request for a full table goes to a new table with its name', async () => {
    const { context, queueRequest } = await setUpGroceries(createNumberedItems(2000))
    queueRequest('1', 'Milk')

    await storePendingVoiceRequests(context)

    expect((await readTables(context))[1]).toEqual(['Groceries', ['Milk']])
  })

  test('a reset that a request records includes a check made on a widget', async () => {
    const { context, tableId, queueRequest } = await setUpGroceries()
    const rowId = await findRowId(context, tableId, 'Eggs')
    context.clock.setLocalTime('2027-03-01T07:00')
    context.widgetHost.addTap({ tableId, rowId, checked: true, ...context.clock.getTime() })
    context.clock.setLocalTime('2027-03-02T09:00')
    queueRequest('1', 'Milk')

    await storePendingVoiceRequests(context)

    expect(await listHistoryEntries(context.database)).toMatchObject([
      { kind: 'reset', rowCount: 1 },
    ])
  })
})

describe('publishVoiceTables', () => {
  test('publishes each table with its free rows and marks the default', async () => {
    const { context, voiceAssistant } = await setUpGroceries()
    await updateSettings(context, { defaultInputTableId: await seedTable(context, 'Gym bag') })

    await publishVoiceTables(context)

    expect(voiceAssistant.publishedTables).toMatchObject([
      { name: 'Groceries', subtitle: '1 row', remainingRowCount: 1999, isDefault: false },
      { name: 'Gym bag', subtitle: '0 rows', remainingRowCount: 2000, isDefault: true },
    ])
  })

  test('omits a deleted table', async () => {
    const { context, voiceAssistant, tableId } = await setUpGroceries()
    await seedTable(context, 'Gym bag')
    await deleteTable(context, tableId)

    await publishVoiceTables(context)

    expect(voiceAssistant.publishedTables).toMatchObject([{ name: 'Gym bag' }])
  })
})
