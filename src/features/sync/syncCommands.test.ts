import { readSettings } from '@/db/settingsRepository'
import { updateSettings } from '@/features/app/updateSettings'
import { addRows } from '@/features/grid/rowCommands'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { updateTable } from '@/features/tables/tableCommands'
import {
  createSyncDevice,
  createSyncedDevices,
  deleteItem,
  FILE_NAME,
  renameItem,
  syncDevices,
  TABLE_ID,
} from '../../../test/sync/syncDevice'
import { findRowId, parseRowNotation, readRows, seedTable } from '../../../test/tableHelpers'
import { syncTables } from './syncCommands'

test('each table is one file', async () => {
  const { drive, deviceB } = await createSyncedDevices()
  await seedTable(deviceB, 'Gym bag')

  await syncTables(deviceB)

  expect(drive.getFileNames()).toEqual(['retick-table-a-000001.json', 'retick-table-b-000001.json'])
})

test('a successful sync stores its time', async () => {
  const { deviceA } = await createSyncedDevices()
  deviceA.clock.setInstant('2027-03-01T12:10Z')

  await syncTables(deviceA)

  expect((await readSettings(deviceA.database)).lastSyncAt).toBe(Date.parse('2027-03-01T12:10Z'))
})

test('a sync with nothing changed reads and writes no file', async () => {
  const { drive, deviceA, deviceB } = await createSyncedDevices()

  await syncDevices(deviceA, deviceB)

  expect(drive.operations).toEqual(['listFiles', 'listFiles'])
})

test('a change of the filter writes no file', async () => {
  const { drive, deviceA } = await createSyncedDevices(['Dairy/Milk'])
  await updateTable(deviceA, TABLE_ID, { filterCategory: 'Dairy' })

  await syncTables(deviceA)

  expect(drive.operations).toEqual(['listFiles', 'readFile'])
})

test('a sync reports its progress for each table', async () => {
  const { drive } = await createSyncedDevices()
  const device = await createSyncDevice('c', drive)
  await seedTable(device, 'Gym bag')
  await seedTable(device, 'Work bag')
  const onProgress = jest.fn()

  await syncTables(device, onProgress)

  expect(onProgress.mock.calls.flat()).toEqual([
    { phase: 'pull', completedCount: 0, totalCount: 1 },
    { phase: 'push', completedCount: 0, totalCount: 2 },
    { phase: 'push', completedCount: 1, totalCount: 2 },
  ])
})

test('a widget tap that the app has not seen yet is synced', async () => {
  const { deviceA, deviceB } = await createSyncedDevices()
  const rowId = await findRowId(deviceA, TABLE_ID, 'x')
  deviceA.clock.advanceMinutes(1)
  deviceA.widgetHost.addTap({ tableId: TABLE_ID, rowId, checked: true, ...deviceA.clock.getTime() })

  await syncDevices(deviceA, deviceB)

  expect(await readRows(deviceB, TABLE_ID)).toEqual(['x*', 'y'])
})

test('no drive call is made while sync is off', async () => {
  const { drive, deviceA } = await createSyncedDevices()
  await updateSettings(deviceA, { syncEnabled: false })

  await syncTables(deviceA)

  expect(drive.operations).toEqual([])
})

test('turning sync off during a sync prevents its next drive call', async () => {
  const { drive, deviceA } = await createSyncedDevices()
  await renameItem(deviceA, 'x', 'Milk')
  drive.beforeOperation = () => updateSettings(deviceA, { syncEnabled: false })

  await syncTables(deviceA)

  expect(drive.operations).toEqual(['listFiles'])
})

test('edits made while sync was off merge when it is on again', async () => {
  const { deviceA, deviceB } = await createSyncedDevices()
  await updateSettings(deviceA, { syncEnabled: false })
  await renameItem(deviceA, 'x', 'Milk')
  await renameItem(deviceB, 'y', 'Eggs')
  await updateSettings(deviceA, { syncEnabled: true })

  await syncDevices(deviceB, deviceA, deviceB)

  expect(await readRows(deviceB, TABLE_ID)).toEqual(['Milk', 'Eggs'])
})

test.each([
  ['refuse', 'refused'],
  ['offline', 'unreachable'],
] as const)('the drive mode %s is reported as %s', async (mode, expected) => {
  const { drive, deviceA } = await createSyncedDevices()
  drive.mode = mode

  expect(await syncTables(deviceA)).toBe(expected)
})

test.each([
  ['refuse', false],
  ['offline', true],
] as const)('the drive mode %s leaves syncEnabled=%s', async (mode, syncEnabled) => {
  const { drive, deviceA } = await createSyncedDevices()
  drive.mode = mode

  await syncTables(deviceA)

  expect(await readSettings(deviceA.database)).toMatchObject({ syncEnabled })
})

test.each(['listFiles', 'readFile', 'writeFile'])(
  'rows pasted during %s reach the other device once',
  async (pausedOperation) => {
    const { drive, deviceA, deviceB } = await createSyncedDevices()
    await renameItem(deviceB, 'y', 'Eggs')
    await syncDevices(deviceB)
    await renameItem(deviceA, 'x', 'Milk')
    drive.beforeOperation = async (operation) => {
      if (operation !== pausedOperation) return
      drive.beforeOperation = null
      await addRows(deviceA, { tableId: TABLE_ID, rows: ['Rice', 'Tea'].map(parseRowNotation) })
    }

    await syncDevices(deviceA, deviceA, deviceB)

    expect(await readRows(deviceB, TABLE_ID)).toEqual(['Milk', 'Eggs', 'Rice', 'Tea'])
  },
)

describe('when the local write of a merge fails', () => {
  async function createDeviceWithFullDisk() {
    const { deviceA, deviceB } = await createSyncedDevices()
    await renameItem(deviceA, 'x', 'Milk')
    await syncDevices(deviceA)
    deviceB.connection.isDiskFull = true
    return deviceB
  }

  test('the sync reports it', async () => {
    expect(await syncTables(await createDeviceWithFullDisk())).toBe('localWriteFailed')
  })

  test('the database is unchanged', async () => {
    const device = await createDeviceWithFullDisk()
    const expectedTables = device.connection.dumpTables()

    await syncTables(device)

    expect(device.connection.dumpTables()).toEqual(expectedTables)
  })

  test('the next sync merges the change', async () => {
    const device = await createDeviceWithFullDisk()
    await syncTables(device)
    device.connection.isDiskFull = false

    await syncTables(device)

    expect(await readRows(device, TABLE_ID)).toEqual(['Milk', 'y'])
  })
})

test('the text of a deleted row leaves the drive after 30 days', async () => {
  const { drive, deviceA } = await createSyncedDevices(['Surprise gift'])
  await deleteItem(deviceA, 'Surprise gift')
  await syncDevices(deviceA)
  deviceA.clock.setLocalTime('2027-04-05T09:00')

  await syncDevices(deviceA)

  expect(drive.getText(FILE_NAME)).not.toContain('Surprise gift')
})

test('a table is not purged before its file is merged', async () => {
  const { drive, deviceA, deviceB } = await createSyncedDevices()
  await renameItem(deviceA, 'x', 'Milk')
  await deleteItem(deviceA, 'Milk')
  await restoreHistoryEntries(deviceB, [await deleteItem(deviceB, 'x')])
  await syncDevices(deviceB)
  deviceA.clock.setLocalTime('2027-04-05T09:00')
  drive.placeholderNames.add(FILE_NAME)
  await syncTables(deviceA)
  drive.placeholderNames.clear()

  await syncDevices(deviceA)

  expect(await readRows(deviceA, TABLE_ID)).toEqual(['Milk', 'y'])
})
