import { createTestContext } from '../../test/createTestContext'
import { TestConnection } from '../../test/TestConnection'
import { createDatabase } from './createDatabase'
import { readSettings, saveSettings } from './settingsRepository'

async function writeThenFail(transaction) {
  await saveSettings(transaction, { adFree: true })
  throw new Error('Task failed')
}

test('a query issued during a transaction does not see its uncommitted writes', async () => {
  const { database } = createTestContext()

  const [, settings] = await Promise.allSettled([
    database.runTransaction(writeThenFail),
    readSettings(database),
  ])

  expect(settings.value.adFree).toBe(false)
})

test('publishes the changes of a committed transaction', async () => {
  const { database } = createTestContext()
  const listener = jest.fn()
  database.subscribe(listener)

  await database.runTransaction((transaction) => saveSettings(transaction, { adFree: true }))

  expect(listener.mock.calls).toEqual([[[{ type: 'settings' }]]])
})

test('publishes nothing for a failed transaction', async () => {
  const { database } = createTestContext()
  const listener = jest.fn()
  database.subscribe(listener)

  await expect(database.runTransaction(writeThenFail)).rejects.toThrow('Task failed')

  expect(listener).not.toHaveBeenCalled()
})

test('reports the cause when SQLite runs out of space', async () => {
  const { database } = createTestContext()
  await database.queryAll('PRAGMA max_page_count = 1')

  const write = database.runTransaction((transaction) =>
    transaction.execute("INSERT INTO settings VALUES ('key', ?)", ['x'.repeat(100_000)]),
  )

  await expect(write).rejects.toThrow('database or disk is full')
})

test('opens the connection again after a failure', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('Cannot open'))
    .mockResolvedValue(new TestConnection())
  const database = createDatabase(openConnection)
  await expect(database.queryAll('SELECT 1')).rejects.toThrow('Cannot open')

  expect(await database.queryAll('SELECT 1 AS value')).toEqual([{ value: 1 }])
})
