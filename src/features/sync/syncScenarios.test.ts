import { listHistoryEntries } from '@/db/historyRepository'
import { addRows } from '@/features/grid/rowCommands'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { refreshTables } from '@/features/reset/refreshTables'
import { setSchedule } from '@/features/reset/resetCommands'
import { deleteTable } from '@/features/tables/tableCommands'
import {
  createSyncedDevices,
  deleteItem,
  readDocuments,
  renameItem,
  syncDevices,
  TABLE_ID,
  type SyncDevice,
} from '../../../test/sync/syncDevice'
import {
  createDailySchedule,
  parseRowNotation,
  readRows,
  setItemChecked,
} from '../../../test/tableHelpers'

let deviceA: SyncDevice
let deviceB: SyncDevice

/** Sets the clock of `device` to an `MM-DDTHH:mm` time in 2027, and returns `device`. */
function setTime(device: SyncDevice, time: string) {
  device.clock.setLocalTime(`2027-${time}`)
  return device
}

function addRow(device: SyncDevice, notation: string) {
  return addRows(device, { tableId: TABLE_ID, rows: [parseRowNotation(notation)] })
}

/** Moves both clocks to `time`, and syncs until each device has the other's changes. */
function syncBoth(time: string) {
  return syncDevices(setTime(deviceB, time), setTime(deviceA, time), deviceB)
}

async function expectRowsOnBoth(expected: string[] | null) {
  expect(await readRows(deviceA, TABLE_ID)).toEqual(expected)
  expect(await readRows(deviceB, TABLE_ID)).toEqual(expected)
}

async function expectRecordsOnBoth(expected: object) {
  for (const device of [deviceA, deviceB]) {
    const [{ table }] = await readDocuments(device)
    expect(table.completionRecords).toEqual(expected)
  }
}

beforeEach(async () => {
  ;({ deviceA, deviceB } = await createSyncedDevices())
})

describe('with x checked on both devices', () => {
  beforeEach(async () => {
    await setItemChecked(setTime(deviceA, '03-01T07:00'), TABLE_ID, 'x')
    await syncBoth('03-01T07:00')
  })

  test('scenario 12: a device that opens in the evening keeps the checks of that morning', async () => {
    await setItemChecked(setTime(deviceA, '03-02T07:00'), TABLE_ID, 'x')

    await syncBoth('03-02T20:00')

    await expectRowsOnBoth(['x*', 'y'])
  })

  test('scenario 15: a reset does not bring back a deleted row', async () => {
    await deleteItem(setTime(deviceA, '03-01T09:00'), 'x')

    await syncBoth('03-02T20:00')

    await expectRowsOnBoth(['y'])
  })

  test.each([
    ['03-02T20:00', ['x*', 'y']],
    ['03-03T05:00', ['x', 'y']],
  ])(
    'scenario 20: an undone reset lasts until the next slot: at %s the rows are %j',
    async (time, expected) => {
      await refreshTables(setTime(deviceA, '03-02T05:01'))
      const [entry] = await listHistoryEntries(deviceA.database)
      await restoreHistoryEntries(deviceA, [entry.id])

      await syncBoth('03-02T20:00')

      expect(await readRows(setTime(deviceB, time), TABLE_ID)).toEqual(expected)
    },
  )

  test('scenario 25: a changed reset time gives one completion record', async () => {
    await setSchedule(setTime(deviceA, '03-01T10:00'), TABLE_ID, createDailySchedule('09:00'))

    await syncBoth('03-02T20:00')

    await expectRecordsOnBoth({ '2027-03-02': { checkedCount: 1, totalCount: 2 } })
  })
})

test('scenario 13: a check that arrives after its slot is already cleared', async () => {
  await addRow(setTime(deviceA, '03-01T22:00'), 'z*')

  await syncBoth('03-02T06:00')

  await expectRowsOnBoth(['x', 'y', 'z'])
})

test('scenario 14: a rename and a check of one row both survive', async () => {
  await renameItem(setTime(deviceA, '03-01T09:00'), 'x', 'Oat milk')
  await setItemChecked(setTime(deviceB, '03-01T09:05'), TABLE_ID, 'x')

  await syncBoth('03-01T09:05')

  await expectRowsOnBoth(['Oat milk*', 'y'])
})

test.each([
  [16, 'row', (device: SyncDevice) => deleteItem(device, 'x'), ['y']],
  [17, 'table', (device: SyncDevice) => deleteTable(device, TABLE_ID), null],
])(
  'scenario %i: a purged %s does not return from an offline device',
  async (_number, _kind, deleteRecord, expected) => {
    await deleteRecord(setTime(deviceA, '03-01T09:00'))
    await syncDevices(setTime(deviceA, '04-05T09:00'))

    await syncBoth('04-15T09:00')

    await expectRowsOnBoth(expected)
  },
)

test('scenario 18: turning reset off revives no expired check on the other device', async () => {
  await setItemChecked(setTime(deviceA, '03-01T07:00'), TABLE_ID, 'x')
  setTime(deviceA, '03-02T10:00')
  await setSchedule(deviceA, TABLE_ID, { ...createDailySchedule(), mode: 'off' })
  await setItemChecked(deviceA, TABLE_ID, 'y')

  await syncBoth('03-05T12:00')

  await expectRowsOnBoth(['x', 'y*'])
})

test('scenario 19: each device resets at the slot of its own time zone', async () => {
  deviceA.clock.setTimeZone('America/Los_Angeles')
  deviceB.clock.setTimeZone('Europe/Berlin')
  await setItemChecked(setTime(deviceA, '03-01T18:00'), TABLE_ID, 'x')

  await syncDevices(deviceA, setTime(deviceB, '03-02T05:30'), setTime(deviceA, '03-01T20:30'))

  expect(await readRows(deviceA, TABLE_ID)).toEqual(['x*', 'y'])
  expect(await readRows(deviceB, TABLE_ID)).toEqual(['x', 'y'])
})

test('scenario 21: an edit wins over the value that it replaced, although its clock is behind', async () => {
  await renameItem(setTime(deviceA, '03-01T09:10'), 'x', 'old')
  await syncDevices(deviceA, setTime(deviceB, '03-01T09:00'))
  await renameItem(deviceB, 'old', 'new')

  await syncDevices(deviceB, deviceA)

  await expectRowsOnBoth(['new', 'y'])
})

test('scenario 22: simultaneous edits of one cell keep the greater value', async () => {
  await renameItem(setTime(deviceA, '03-01T09:00'), 'x', 'Apple')
  await renameItem(setTime(deviceB, '03-01T09:00'), 'x', 'Pear')

  await syncBoth('03-01T09:00')

  await expectRowsOnBoth(['Pear', 'y'])
})

describe('scenario 23: when each device adds the last row within the limit', () => {
  beforeEach(async () => {
    ;({ deviceA, deviceB } = await createSyncedDevices(Array(1999).fill('row')))
    await addRow(deviceA, 'from A')
    await addRow(deviceB, 'from B')
    await syncBoth('03-01T09:00')
  })

  test('the merge drops no row', async () => {
    expect(await readRows(deviceB, TABLE_ID)).toHaveLength(2001)
  })

  test('adding is refused', async () => {
    expect(await addRow(deviceA, 'one more')).toEqual({ addedCount: 0, rejectedCount: 1 })
  })
})

test('scenario 24: checks from two devices add up to one completion record', async () => {
  await setItemChecked(setTime(deviceA, '03-01T07:00'), TABLE_ID, 'x')
  await setItemChecked(setTime(deviceB, '03-01T08:00'), TABLE_ID, 'y')
  await refreshTables(setTime(deviceA, '03-02T06:00'))

  await syncBoth('03-05T12:00')

  await expectRecordsOnBoth({ '2027-03-02': { checkedCount: 2, totalCount: 2 } })
})
