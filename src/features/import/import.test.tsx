import { screen } from '@testing-library/react-native'
import { listLiveTables } from '@/db/tableRepository'
import { createBackupFile } from '@/features/backup/createBackupFile'
import backupVersion1 from '../../../test/fixtures/backupVersion1.json'
import {
  changeFieldText,
  createTestServices,
  pressButton,
  pressByRole,
  renderApp,
  type TestServices,
} from '../../../test/renderApp'
import { readRows, seedTable, setItemChecked } from '../../../test/tableHelpers'

let services: TestServices

beforeEach(() => {
  services = createTestServices()
})

async function chooseFile(name: string, content: string | Uint8Array) {
  services.files.setPickedFile(name, content)
  await renderApp(services, '/settings')
  await pressButton('Import a file')
  await pressButton('Choose a file')
}

async function readTables() {
  const tables = await listLiveTables(services.database)
  return Promise.all(
    tables.map(async (table) => ({ ...table, rows: await readRows(services, table.id) })),
  )
}

describe('import', () => {
  test('previews the rows without storing them', async () => {
    await chooseFile('Shop.md', '- [x] Milk')

    expect(screen.getByText('Milk')).toBeOnTheScreen()
    expect(await readTables()).toEqual([])
  })

  test('creates a table from the file', async () => {
    await chooseFile('Chores.csv', 'Room;Task;Done\nHall;Mop;x\nBath;Scrub;')
    await pressButton('Import 2 rows')

    expect(await readTables()).toMatchObject([
      {
        name: 'Chores',
        categoryLabel: 'Room',
        itemLabel: 'Task',
        rows: ['Hall/Mop*', 'Bath/Scrub'],
      },
    ])
  })

  test('uses the first row as column labels on request', async () => {
    await chooseFile('Putzen.csv', 'Raum;Was\nFlur;Wischen')
    await pressByRole('group', 'Use first row as column names')
    await pressButton('Import 1 row')

    expect(await readTables()).toMatchObject([
      { categoryLabel: 'Raum', itemLabel: 'Was', rows: ['Flur/Wischen'] },
    ])
  })

  test('requires a name', async () => {
    await chooseFile('Shop.txt', 'Milk')
    await changeFieldText('Name', ' ')
    await pressButton('Import 1 row')

    expect(screen.getByText('Name required')).toBeOnTheScreen()
  })

  test.each([
    ['rows beyond the limit', 'Milk\n'.repeat(2050), /first 2,000 of 2,050 rows/],
    ['a row beyond the length limit', 'a'.repeat(501), /1 row is too long/],
    ['text that is not UTF-8', Uint8Array.of(0x43, 0xe8, 0x6d), /isn’t UTF-8/],
    ['a file over 20 MB', new Uint8Array(20_000_001), /larger than 20 MB/],
    ['a file with no rows', '\n', /no rows/],
  ])('reports %s', async (_title, content, expectedMessage) => {
    await chooseFile('Shop.txt', content)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('reports a full disk and stores nothing', async () => {
    await chooseFile('Shop.txt', 'Milk')
    services.connection.isDiskFull = true
    await pressButton('Import 1 row')

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen()
    expect(await readTables()).toEqual([])
  })

  test('stays on the introduction if the picker is canceled', async () => {
    await renderApp(services, '/import')
    await pressButton('Choose a file')

    expect(screen.getByText('Bring a list with you')).toBeOnTheScreen()
  })
})

describe('backup', () => {
  test('shares one file', async () => {
    await seedTable(services, 'Gym bag', ['Towel'])
    await renderApp(services, '/settings')
    await pressButton('Back up everything')
    await pressButton('Save backup')

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'Retick backup-2027-03-01.json', text: expect.stringContaining('Towel') },
    ])
  })

  test('restores missing tables and templates', async () => {
    await chooseFile('backup.json', JSON.stringify(backupVersion1))
    await pressButton('Restore')

    expect(screen.getByText('Restored 1 table and 1 template')).toBeOnTheScreen()
    expect(await screen.findByText('Van inspection')).toBeOnTheScreen()
  })

  test('offers a changed table as a copy', async () => {
    const tableId = await seedTable(services, 'Gym bag', ['Towel'])
    const backup = await createBackupFile(services)
    await setItemChecked(services, tableId, 'Towel')

    await chooseFile(backup.name, backup.text)
    await pressByRole('checkbox', /Gym bag.*Changed/)
    await pressButton('Restore')

    expect(await readTables()).toMatchObject([
      { name: 'Gym bag', rows: ['Towel*'] },
      { name: 'Gym bag (backup)', rows: ['Towel'] },
    ])
  })

  test('says when there is nothing to restore', async () => {
    await seedTable(services, 'Gym bag', ['Towel'])
    const backup = await createBackupFile(services)

    await chooseFile(backup.name, backup.text)

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })
})
