import { listCorruptSyncFiles } from '@/db/corruptSyncFileRepository'
import { CloudDriveError } from '@/platform/cloudDrive/CloudDrive'
import type { FakeCloudDrive } from '../../../test/FakeCloudDrive'
import {
  createSyncDevice,
  createSyncedDevices,
  FILE_NAME,
  renameItem,
  syncDevices,
  TABLE_ID,
  type SyncDevice,
} from '../../../test/sync/syncDevice'
import { readRows, seedTable } from '../../../test/tableHelpers'
import { syncTables } from './syncCommands'

let drive: FakeCloudDrive
let deviceA: SyncDevice
let deviceB: SyncDevice
let originalText: string

/** Returns the rows that a newly installed app receives from the drive. */
async function readDriveRows(tableId = TABLE_ID) {
  const device = await createSyncDevice('c', drive)
  await syncTables(device)
  return readRows(device, tableId)
}

function failWrites() {
  drive.beforeOperation = (operation) => {
    if (operation === 'writeFile') throw new CloudDriveError('unreachable')
  }
}

beforeEach(async () => {
  ;({ drive, deviceA, deviceB } = await createSyncedDevices())
  originalText = drive.getText(FILE_NAME)
})

describe('a truncated file', () => {
  test.each([0, 20, 200])('is written again when %i bytes are left', async (byteCount) => {
    drive.setText(FILE_NAME, originalText.slice(0, byteCount))

    await syncDevices(deviceA)

    expect(drive.getText(FILE_NAME)).toBe(originalText)
  })

  test('is recognized by its earlier content on a drive with opaque ids', async () => {
    drive.removeAllFiles()
    drive.setText('doc=7', originalText)
    await syncDevices(deviceA)
    drive.setText('doc=7', '')

    await syncDevices(deviceA)

    expect(drive.getText('doc=7')).toBe(originalText)
  })

  test('is copied to the device once, however often its repair fails', async () => {
    drive.setText(FILE_NAME, '{"format":"ret')
    failWrites()

    await syncTables(deviceA)
    await syncTables(deviceA)

    expect(await listCorruptSyncFiles(deviceA.database)).toMatchObject([{ text: '{"format":"ret' }])
  })

  test('is not replaced if its copy cannot be stored', async () => {
    drive.setText(FILE_NAME, '{"format":"ret')
    deviceA.connection.isDiskFull = true

    await syncTables(deviceA)

    expect(drive.getText(FILE_NAME)).toBe('{"format":"ret')
  })

  test('has its copy removed after 30 days', async () => {
    drive.setText(FILE_NAME, '{"format":"ret')
    await syncDevices(deviceA)
    deviceA.clock.setLocalTime('2027-04-05T09:00')

    await syncDevices(deviceA)

    expect(await listCorruptSyncFiles(deviceA.database)).toEqual([])
  })

  test('is reported by a device that does not have its table', async () => {
    drive.setText(FILE_NAME, originalText.slice(0, 200))

    expect(await syncTables(await createSyncDevice('c', drive))).toBe('corruptFile')
  })
})

test('a file of another app is read once and never written', async () => {
  drive.setText('budget.json', '{"version":7}')

  await syncDevices(deviceA, deviceA)

  expect(drive.operations).toEqual(['listFiles', 'readFile', 'listFiles'])
})

describe.each([
  {
    errorCode: 'newerVersion',
    blockFile: () => drive.setText(FILE_NAME, originalText.replace('"version":1', '"version":2')),
  },
  { errorCode: 'notDownloaded', blockFile: () => drive.placeholderNames.add(FILE_NAME) },
])('a file that fails with $errorCode', ({ errorCode, blockFile }) => {
  beforeEach(() => void blockFile())

  test('is reported', async () => {
    expect(await syncTables(deviceA)).toBe(errorCode)
  })

  test('is not written although its table changed', async () => {
    await renameItem(deviceA, 'x', 'Milk')

    await syncTables(deviceA)

    expect(drive.operations).toEqual(['listFiles', 'readFile'])
  })

  test('does not stop the other tables', async () => {
    const tableId = await seedTable(deviceA, 'Gym bag', ['Towel'])

    await syncTables(deviceA)

    expect(await readDriveRows(tableId)).toEqual(['Towel'])
  })
})

test('an edit that waited for a download is sent after it', async () => {
  drive.placeholderNames.add(FILE_NAME)
  await renameItem(deviceA, 'x', 'Milk')
  await syncTables(deviceA)
  drive.placeholderNames.clear()

  await syncDevices(deviceA)

  expect(await readDriveRows()).toEqual(['Milk', 'y'])
})

describe('a conflict copy', () => {
  const COPY_NAME = 'retick-table-a-000001 (1).json'

  beforeEach(async () => {
    await renameItem(deviceB, 'y', 'Eggs')
    await syncDevices(deviceB)
    drive.setText(COPY_NAME, drive.getText(FILE_NAME))
    drive.setText(FILE_NAME, originalText)
  })

  test('is merged into the original file', async () => {
    await syncDevices(deviceA)

    expect(drive.getText(FILE_NAME)).toContain('"item":"Eggs"')
  })

  test('is removed after the merge', async () => {
    await syncDevices(deviceA)

    expect(drive.getFileNames()).toEqual([FILE_NAME])
  })

  test('stays if the merged file cannot be written', async () => {
    failWrites()

    await syncTables(deviceA)

    expect(drive.getFileNames()).toEqual([FILE_NAME, COPY_NAME])
  })
})

test('a failed write is reported', async () => {
  await renameItem(deviceA, 'x', 'Milk')
  failWrites()

  expect(await syncTables(deviceA)).toBe('unreachable')
})

test('an emptied directory is filled again', async () => {
  drive.removeAllFiles()

  await syncDevices(deviceB)

  expect(await readDriveRows()).toEqual(['x', 'y'])
})

test('a write that the drive replaced is repeated by the next sync', async () => {
  await renameItem(deviceA, 'x', 'Milk')
  drive.replaceNextWrite(originalText)

  await syncDevices(deviceA, deviceA)

  expect(await readDriveRows()).toEqual(['Milk', 'y'])
})
