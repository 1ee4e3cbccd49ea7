import { readTableDocument } from '@/db/documentRepository'
import { findTable, listLiveTables } from '@/db/tableRepository'
import { runCommand, type CommandContext } from '@/features/app/commandContext'
import { deleteRow } from '@/features/grid/rowCommands'
import { recordResets } from '@/features/reset/resetCommands'
import { mergeIntoDatabase } from '@/features/tables/mergeIntoDatabase'
import { FakeWidgetHost } from '../../../dev/fakes/FakeWidgetHost'
import { createTestContext } from '../../../test/createTestContext'
import {
  createDailySchedule,
  findRowId,
  readRows,
  seedTable,
  setItemChecked,
} from '../../../test/tableHelpers'
import { mergeWidgetTaps } from './mergeWidgetTaps'
import { publishWidgets } from './publishWidgets'

async function setUpTable(rows = ['x', 'y']) {
  const context = { ...createTestContext(), widgetHost: new FakeWidgetHost() }
  const tableId = await seedTable(context, 'Bag', rows, { schedule: createDailySchedule() })

  async function addTap(item: string, localTime: string, checked = true) {
    context.clock.setLocalTime(localTime)
    const rowId = await findRowId(context, tableId, item)
    context.widgetHost.addTap({ tableId, rowId, checked, ...context.clock.getTime() })
  }

  const readRecords = async () => (await findTable(context.database, tableId))?.completionRecords
  return { context, tableId, addTap, readRecords }
}

async function mergeFirstTable(source: CommandContext, target: CommandContext) {
  const [table] = await listLiveTables(source.database)
  const tableDocument = await readTableDocument(source.database, table)
  await runCommand(target, (scope) => mergeIntoDatabase(scope, tableDocument))
}

test('scenario 10: a tap before the slot expires and a tap after it counts', async () => {
  const { context, tableId, addTap } = await setUpTable()
  await addTap('x', '2027-03-02T04:50')
  await addTap('y', '2027-03-02T05:10')
  context.clock.setLocalTime('2027-03-02T09:00')

  await mergeWidgetTaps(context)
  await recordResets(context)

  expect(await readRows(context, tableId)).toEqual(['x', 'y*'])
})

test('scenario 11: a later uncheck on another device wins over a tap', async () => {
  const { context, tableId, addTap } = await setUpTable()
  const otherDevice = createTestContext('b')
  await mergeFirstTable(context, otherDevice)
  await addTap('x', '2027-03-01T07:00')
  otherDevice.clock.setLocalTime('2027-03-01T08:00')
  await setItemChecked(otherDevice, tableId, 'x')
  await setItemChecked(otherDevice, tableId, 'x', false)
  context.clock.setLocalTime('2027-03-01T09:00')

  await mergeWidgetTaps(context)
  await mergeFirstTable(otherDevice, context)

  expect(await readRows(context, tableId)).toEqual(['x', 'y'])
})

test('a tap keeps the record of a check made in the app in an earlier period', async () => {
  const { context, addTap, readRecords } = await setUpTable(['x*', 'y'])
  await addTap('x', '2027-03-02T07:00')

  await mergeWidgetTaps(context)

  expect(await readRecords()).toEqual({ '2027-03-02': { checkedCount: 1, totalCount: 2 } })
})

test('a check that a tap removed within its period is not recorded', async () => {
  const { context, addTap, readRecords } = await setUpTable(['x*', 'y*'])
  await addTap('x', '2027-03-01T07:00', false)
  context.clock.setLocalTime('2027-03-03T07:00')

  await mergeWidgetTaps(context)

  expect(await readRecords()).toEqual({ '2027-03-02': { checkedCount: 1, totalCount: 2 } })
})

test('several periods of taps add one History entry', async () => {
  const { context, addTap } = await setUpTable()
  await addTap('x', '2027-03-01T07:00')
  await addTap('x', '2027-03-02T07:00')
  context.clock.setLocalTime('2027-03-04T07:00')

  await mergeWidgetTaps(context)
  await recordResets(context)

  expect(context.connection.dumpTables().historyEntries).toHaveLength(1)
})

test('merging the same taps again changes nothing', async () => {
  const { context, addTap } = await setUpTable()
  await addTap('x', '2027-03-01T07:00')
  await addTap('x', '2027-03-02T07:00')
  await mergeWidgetTaps(context)
  const storedData = context.connection.dumpTables()

  await mergeWidgetTaps(context)

  expect(context.connection.dumpTables()).toEqual(storedData)
})

test('a tap does not restore a deleted row', async () => {
  const { context, tableId, addTap } = await setUpTable()
  await addTap('x', '2027-03-01T07:00')
  await deleteRow(context, { tableId, rowId: await findRowId(context, tableId, 'x') })

  await mergeWidgetTaps(context)

  expect(await readRows(context, tableId)).toEqual(['y'])
})

test('a tap that could not be saved is merged by the next publish', async () => {
  const { context, tableId, addTap } = await setUpTable()
  await addTap('x', '2027-03-01T07:00')
  context.connection.isDiskFull = true
  await expect(publishWidgets(context)).rejects.toThrow('disk is full')
  context.connection.isDiskFull = false

  await publishWidgets(context)

  expect(await readRows(context, tableId)).toEqual(['x*', 'y'])
})

test('a publish removes the taps that it merged', async () => {
  const { context, addTap } = await setUpTable()
  await addTap('x', '2027-03-01T07:00')

  await publishWidgets(context)

  expect(await context.widgetHost.readTaps()).toEqual([])
})
