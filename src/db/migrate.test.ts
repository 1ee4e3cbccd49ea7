import { TestConnection } from '../../test/TestConnection'
import { createDatabase } from './createDatabase'
import { migrateDatabase, NewerDatabaseError } from './migrate'

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('Milk')"
const FAILING_MIGRATION = 'DELETE FROM notes; SELECT * FROM missingTable'

async function createInterruptedDatabase() {
  const connection = new TestConnection()
  await expect(migrateDatabase(connection, [CREATE_NOTES, FAILING_MIGRATION])).rejects.toThrow(
    'no such table',
  )
  return connection
}

test('an interrupted migration loses nothing', async () => {
  const connection = await createInterruptedDatabase()

  expect(connection.dumpTables()).toEqual({ notes: [{ text: 'Milk' }] })
})

test('the next launch resumes at the interrupted migration', async () => {
  const connection = await createInterruptedDatabase()

  await migrateDatabase(connection, [CREATE_NOTES, 'UPDATE notes SET text = upper(text)'])

  expect(connection.dumpTables()).toEqual({ notes: [{ text: 'MILK' }] })
})

test('a database from a newer version is refused and left untouched', async () => {
  const connection = new TestConnection()
  await connection.execAsync(`${CREATE_NOTES}; PRAGMA user_version = 999`)

  await expect(createDatabase(async () => connection).queryAll('SELECT 1')).rejects.toThrow(
    NewerDatabaseError,
  )

  expect(connection.dumpTables()).toEqual({ notes: [{ text: 'Milk' }] })
})
