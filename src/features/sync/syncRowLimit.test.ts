import { addRows } from '@/features/grid/rowCommands'
import { listInputTables } from '@/features/share/listInputTables'
import { createNumberedItems } from '../../../test/createNumberedItems'
import {
  createSyncedDevices,
  syncDevices,
  TABLE_ID,
  type SyncDevice,
} from '../../../test/sync/syncDevice'
import { parseRowNotation } from '../../../test/tableHelpers'

function addItems(device: SyncDevice, items: string[]) {
  return addRows(device, { tableId: TABLE_ID, rows: items.map(parseRowNotation) })
}

describe('a table that has 2,001 rows after a merge', () => {
  let device: SyncDevice

  beforeEach(async () => {
    const { deviceA, deviceB } = await createSyncedDevices(createNumberedItems(1999))
    await addItems(deviceA, ['From A'])
    await addItems(deviceB, ['From B'])
    await syncDevices(deviceA, deviceB)
    device = deviceB
  })

  test('rejects every row of a paste', async () => {
    expect(await addItems(device, ['Tea', 'Jam', 'Rice'])).toEqual({
      addedCount: 0,
      rejectedCount: 3,
    })
  })

  test('has no remaining rows for shared or spoken text', async () => {
    expect(await listInputTables(device)).toMatchObject([{ remainingRowCount: 0 }])
  })
})
