import { listRowRecords } from '@/db/rowRepository'
import { findTable, listLiveTables } from '@/db/tableRepository'
import { listSavedTemplates } from '@/db/templateRepository'
import { toSyncedTable } from '@/domain/table'
import { recordResets, setSchedule } from '@/features/reset/resetCommands'
import { deleteTable, updateTable } from '@/features/tables/tableCommands'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import backupVersion1 from '../../../test/fixtures/backupVersion1.json'
import { seedInspection } from '../../../test/seedInspection'
import {
  createDailySchedule,
  readRows,
  seedTable,
  setItemChecked,
} from '../../../test/tableHelpers'
import { createBackupFile } from './createBackupFile'
import { planRestore } from './planRestore'
import { restoreBackup } from './restoreBackup'

let device: TestContext
let freshDevice: TestContext
let tableId: string
let backupText: string

beforeEach(async () => {
  device = createTestContext('a')
  freshDevice = createTestContext('b')
  freshDevice.clock.setLocalTime('2027-03-02T10:00')
  tableId = await seedInspection(device)
  backupText = (await createBackupFile(device)).text
})

async function restoreText(context: TestContext, text: string, copiedTableIds: string[] = []) {
  return restoreBackup(context, await planRestore(context, text), { copiedTableIds })
}

async function readContent({ database }: TestContext) {
  const tables = (await listLiveTables(database)).map(async (table) => ({
    table: toSyncedTable(table),
    rows: await listRowRecords(database, table.id),
  }))
  return { tables: await Promise.all(tables), templates: await listSavedTemplates(database) }
}

describe('on a fresh install', () => {
  test('restores the same tables, schedules, completion records and templates', async () => {
    await seedTable(device, 'Gym bag', ['Towel*'], { sortColumn: 'item' })

    await restoreText(freshDevice, (await createBackupFile(device)).text)

    expect(await readContent(freshDevice)).toEqual(await readContent(device))
  })

  test('opens a version 1 backup whole', async () => {
    const { tables, templates } = backupVersion1

    await restoreText(freshDevice, JSON.stringify(backupVersion1))

    expect(await readContent(freshDevice)).toMatchObject({ tables, templates })
  })

  test.each([
    ['2027-03-05T05:59', ['Cab/Horn', 'Engine/Oil level*']],
    ['2027-03-05T06:00', ['Cab/Horn', 'Engine/Oil level']],
  ])('applies the schedule to the checks at %s', async (localTime, expected) => {
    freshDevice.clock.setLocalTime(localTime)

    await restoreText(freshDevice, backupText)

    expect(await readRows(freshDevice, tableId)).toEqual(expected)
  })

  test('does not restore a table that was deleted before the backup', async () => {
    await deleteTable(device, tableId)

    const result = await restoreText(freshDevice, (await createBackupFile(device)).text)

    expect(result).toEqual({ tableCount: 0, templateCount: 1 })
  })

  test('skips what arrived after the plan was made', async () => {
    const plan = await planRestore(freshDevice, backupText)
    await restoreBackup(freshDevice, plan)

    expect(await restoreBackup(freshDevice, plan)).toEqual({ tableCount: 0, templateCount: 0 })
  })

  test('after an older backup, a table with more completion records is changed', async () => {
    device.clock.setLocalTime('2027-03-06T09:00')
    await setItemChecked(device, tableId, 'Horn')
    device.clock.setLocalTime('2027-03-10T09:00')
    await recordResets(device)
    freshDevice.clock.setLocalTime('2027-03-10T09:00')
    await restoreText(freshDevice, backupText)

    const plan = await planRestore(freshDevice, (await createBackupFile(device)).text)

    expect(plan.tables).toMatchObject([{ status: 'changed' }])
  })

  test('changes nothing if the disk is full', async () => {
    const plan = await planRestore(freshDevice, backupText)

    await expectAtomicFailure(freshDevice, () => restoreBackup(freshDevice, plan))
  })
})

describe('on the device that made the backup', () => {
  async function recordNextReset() {
    device.clock.setLocalTime('2027-03-06T09:00')
    await recordResets(device)
  }

  test.each([
    ['identical', 'a scheduled reset', recordNextReset],
    ['identical', 'a sort', () => updateTable(device, tableId, { sortColumn: 'item' })],
    ['changed', 'a check', () => setItemChecked(device, tableId, 'Horn')],
    ['changed', 'a rename', () => updateTable(device, tableId, { name: 'Truck' })],
    ['changed', 'a new schedule', () => setSchedule(device, tableId, createDailySchedule())],
    ['deleted', 'its deletion', () => deleteTable(device, tableId)],
  ])('the table is %s after %s', async (status, _, changeTable) => {
    await changeTable()

    expect((await planRestore(device, backupText)).tables).toMatchObject([{ status }])
  })

  test('writes nothing unless a copy is chosen', async () => {
    await deleteTable(device, tableId)
    const expected = device.connection.dumpTables()

    await restoreText(device, backupText)

    expect(device.connection.dumpTables()).toEqual(expected)
  })

  test('a copy leaves the changed table as it is', async () => {
    await setItemChecked(device, tableId, 'Horn')
    const [expected] = (await readContent(device)).tables

    await restoreText(device, backupText, [tableId])

    expect((await readContent(device)).tables[0]).toEqual(expected)
  })

  test('a copy leaves the deleted table deleted', async () => {
    await deleteTable(device, tableId)
    const expected = await findTable(device.database, tableId)

    await restoreText(device, backupText, [tableId])

    expect(await findTable(device.database, tableId)).toEqual(expected)
  })

  test('a copy has the content of the backup', async () => {
    await setItemChecked(device, tableId, 'Horn')

    await restoreText(device, backupText, [tableId])

    const [, copy] = await listLiveTables(device.database)
    expect({ ...copy, rows: await readRows(device, copy?.id ?? '') }).toMatchObject({
      name: 'Van inspection (backup)',
      schedule: { mode: 'weekly', time: '06:00', weekdays: [2, 5] },
      completionRecords: { '2027-03-02': { checkedCount: 1, totalCount: 2 } },
      rows: ['Cab/Horn', 'Engine/Oil level*'],
    })
  })
})
