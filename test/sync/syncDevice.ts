import { readTableDocument } from '@/db/documentRepository'
import { listAllTables } from '@/db/tableRepository'
import { getSyncFileName } from '@/domain/syncFile'
import { deleteRow, setCellText } from '@/features/grid/rowCommands'
import { enableSync, syncTables } from '@/features/sync/syncCommands'
import { FakeWidgetHost } from '../../dev/fakes/FakeWidgetHost'
import { createTestContext } from '../createTestContext'
import { FakeCloudDrive } from '../FakeCloudDrive'
import { FakeDriveProvider } from '../FakeDriveProvider'
import { FakeNetworkMonitor } from '../FakeNetworkMonitor'
import { createDailySchedule, findRowId, seedTable } from '../tableHelpers'

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>

/** The id of the first table that device `a` creates. */
export const TABLE_ID = 'a-000001'
export const FILE_NAME = getSyncFileName(TABLE_ID)

/** Creates a device with its own SQLite database, and turns sync on. */
export async function createSyncDevice(deviceName: string, drive: FakeCloudDrive) {
  const device = {
    ...createTestContext(deviceName),
    driveProvider: new FakeDriveProvider(drive),
    network: new FakeNetworkMonitor(),
    widgetHost: new FakeWidgetHost(),
  }
  await enableSync(device)
  return device
}

/** Creates two devices that share a table with `rows` and a daily reset at 05:00. */
export async function createSyncedDevices(rows = ['x', 'y']) {
  const drive = new FakeCloudDrive()
  const deviceA = await createSyncDevice('a', drive)
  const deviceB = await createSyncDevice('b', drive)
  await seedTable(deviceA, 'Groceries', rows, { schedule: createDailySchedule() })
  await syncDevices(deviceA, deviceB)
  drive.operations.length = 0
  return { drive, deviceA, deviceB }
}

/** Syncs each of `devices` in turn, and fails the test if one does not succeed. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) expect(await syncTables(device)).toBe('synced')
}

export async function renameItem(device: SyncDevice, item: string, text: string) {
  const rowId = await findRowId(device, TABLE_ID, item)
  await setCellText(device, { tableId: TABLE_ID, rowId, column: 'item', text })
}

export async function deleteItem(device: SyncDevice, item: string) {
  return deleteRow(device, { tableId: TABLE_ID, rowId: await findRowId(device, TABLE_ID, item) })
}

/** Returns every table with its tombstones, ordered by id. */
export async function readDocuments({ database }: SyncDevice) {
  const tables = await listAllTables(database)
  tables.sort((first, second) => first.id.localeCompare(second.id))
  return Promise.all(tables.map((table) => readTableDocument(database, table)))
}
