import { changeCellText, getVisibleRows } from '../../../test/gridHelpers'
import { advanceTimers, createTestServices, pressButton, renderApp } from '../../../test/renderApp'
import {
  createSyncedDevices,
  renameItem,
  syncDevices,
  TABLE_ID,
} from '../../../test/sync/syncDevice'
import { readRows } from '../../../test/tableHelpers'

const DRIVE_DELAY_MS = 60_000
const EXPECTED_ROWS = ['Oat milk', 'Rye bread', 'Tea', 'Jam']

describe.each([
  { operation: 'listFiles', operationIndex: 0 },
  { operation: 'readFile', operationIndex: 1 },
  { operation: 'writeFile', operationIndex: 2 },
])('a paste during the $operation call of a sync', ({ operation, operationIndex }) => {
  /** Each device has renamed one row, so the sync at launch both merges and writes. */
  async function pasteDuringSync() {
    const { drive, deviceA, deviceB } = await createSyncedDevices(['Milk', 'Bread'])
    await renameItem(deviceA, 'Milk', 'Oat milk')
    await renameItem(deviceB, 'Bread', 'Rye bread')
    await syncDevices(deviceB)
    drive.delayMs = DRIVE_DELAY_MS
    await renderApp({ ...createTestServices(), ...deviceA }, `/table/${TABLE_ID}`)
    await advanceTimers(operationIndex * DRIVE_DELAY_MS)

    await pressButton('Add row')
    await changeCellText('Tea\nJam')
    await pressButton('Add 2 rows')
    expect(drive.operations.at(-1)).toBe(operation)
    drive.delayMs = 0
    await advanceTimers(DRIVE_DELAY_MS)
    return deviceB
  }

  test('shows the pasted rows and the merged rows', async () => {
    await pasteDuringSync()

    expect(getVisibleRows()).toEqual(EXPECTED_ROWS)
  })

  test('reaches the other device', async () => {
    const otherDevice = await pasteDuringSync()

    await syncDevices(otherDevice)

    expect(await readRows(otherDevice, TABLE_ID)).toEqual(EXPECTED_ROWS)
  })
})
