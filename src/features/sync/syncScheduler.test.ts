import type { FakeCloudDrive } from '../../../test/FakeCloudDrive'
import {
  createSyncedDevices,
  FILE_NAME,
  renameItem,
  syncDevices,
  TABLE_ID,
  type SyncDevice,
} from '../../../test/sync/syncDevice'
import { readRows } from '../../../test/tableHelpers'
import { startSyncScheduler, type SyncScheduler } from './syncScheduler'
import { createSyncStore, type SyncStore } from './syncStore'

let drive: FakeCloudDrive
let deviceA: SyncDevice
let deviceB: SyncDevice
let store: SyncStore
let scheduler: SyncScheduler

function advanceSeconds(secondCount: number) {
  return jest.advanceTimersByTimeAsync(secondCount * 1000)
}

async function launchApp() {
  store = createSyncStore(deviceA)
  scheduler = startSyncScheduler(deviceA, store)
  await advanceSeconds(0)
  drive.operations.length = 0
}

async function sendRemoteEdit() {
  await renameItem(deviceB, 'y', 'Eggs')
  await syncDevices(deviceB)
}

beforeEach(async () => {
  ;({ drive, deviceA, deviceB } = await createSyncedDevices())
  jest.useFakeTimers()
})

afterEach(() => {
  scheduler.stopScheduler()
  jest.useRealTimers()
})

test('it syncs on launch', async () => {
  await sendRemoteEdit()

  await launchApp()

  expect(await readRows(deviceA, TABLE_ID)).toEqual(['x', 'Eggs'])
})

test('merging a remote edit starts no further sync', async () => {
  await sendRemoteEdit()
  await launchApp()

  await advanceSeconds(600)

  expect(drive.operations).toEqual([])
})

describe('after launch', () => {
  beforeEach(launchApp)

  test.each([true, false])('it syncs on setForeground(%s)', async (isForeground) => {
    await sendRemoteEdit()

    scheduler.setForeground(isForeground)
    await advanceSeconds(0)

    expect(await readRows(deviceA, TABLE_ID)).toEqual(['x', 'Eggs'])
  })

  test('edits in quick succession are sent together', async () => {
    await renameItem(deviceA, 'x', 'Milk')
    await advanceSeconds(1)
    await renameItem(deviceA, 'y', 'Eggs')

    await advanceSeconds(2)

    expect(drive.operations).toEqual(['listFiles', 'readFile', 'writeFile'])
  })

  test('an edit in the background is sent without a timer', async () => {
    scheduler.setForeground(false)
    await advanceSeconds(0)

    await renameItem(deviceA, 'x', 'Milk')
    await advanceSeconds(0)

    expect(drive.getText(FILE_NAME)).toContain('"item":"Milk"')
  })

  test('an edit is sent although the query for unsynced tables fails', async () => {
    await renameItem(deviceA, 'x', 'Milk')
    jest.spyOn(deviceA.database, 'queryAll').mockRejectedValueOnce(new Error('disk I/O error'))

    await advanceSeconds(2)

    expect(drive.getText(FILE_NAME)).toContain('"item":"Milk"')
  })

  test('the status is syncing while the drive is slow', async () => {
    drive.delayMs = 10_000

    scheduler.setForeground(true)
    await advanceSeconds(9)

    expect(store.getState().status).toBe('syncing')
  })

  test.each([
    [5, ['listFiles']],
    [60, ['listFiles', 'listFiles']],
  ])('requests during a slow sync queue one more: %i s give %j', async (secondCount, expected) => {
    drive.delayMs = 10_000
    for (let requestCount = 0; requestCount < 4; requestCount++) {
      void store.getState().requestSync()
      await advanceSeconds(1)
    }

    await advanceSeconds(secondCount)

    expect(drive.operations).toEqual(expected)
  })

  test('an edit made during a slow write is sent after it', async () => {
    drive.delayMs = 10_000
    await renameItem(deviceA, 'x', 'Milk')
    await advanceSeconds(25)

    await renameItem(deviceA, 'Milk', 'Oat milk')
    await advanceSeconds(60)

    expect(drive.getText(FILE_NAME)).toContain('"item":"Oat milk"')
  })

  test('an edit made offline shows the error', async () => {
    deviceA.network.setConnected(false)

    await renameItem(deviceA, 'x', 'Milk')
    await advanceSeconds(2)

    expect(store.getState()).toMatchObject({ status: 'error', errorCode: 'offline' })
  })

  test('an edit made offline is sent when the connection returns', async () => {
    deviceA.network.setConnected(false)
    await renameItem(deviceA, 'x', 'Milk')
    await advanceSeconds(2)

    deviceA.network.setConnected(true)
    await advanceSeconds(0)

    expect(drive.getText(FILE_NAME)).toContain('"item":"Milk"')
  })

  test('a download is retried until it completes', async () => {
    drive.placeholderNames.add(FILE_NAME)
    await store.getState().requestSync()
    drive.placeholderNames.clear()

    await advanceSeconds(5)

    expect(store.getState()).toMatchObject({ status: 'idle', errorCode: null })
  })

  test('an unreachable drive is retried after 5, 10 and 20 seconds', async () => {
    drive.mode = 'offline'
    await store.getState().requestSync()

    await advanceSeconds(35)

    expect(drive.operations).toHaveLength(4)
  })

  test('a full sync reads a file whose version did not change', async () => {
    await store.getState().requestFullSync()
    await advanceSeconds(0)

    expect(drive.operations).toEqual(['listFiles', 'readFile'])
  })

  test('the status stays off when sync is turned off during a sync', async () => {
    drive.beforeOperation = store.getState().turnSyncOff

    await store.getState().requestSync()

    expect(store.getState().status).toBe('off')
  })

  test('no event calls the drive while sync is off', async () => {
    await store.getState().turnSyncOff()

    await renameItem(deviceA, 'x', 'Milk')
    scheduler.setForeground(true)
    deviceA.network.setConnected(true)
    await advanceSeconds(600)

    expect(drive.operations).toEqual([])
  })
})
