import { seedDailyTable } from '../../../test/seedDailyTable'
import { createDailySchedule, setItemChecked } from '../../../test/tableHelpers'
import { refreshTables } from './refreshTables'
import { setSchedule } from './resetCommands'

test('scenario 1: a check counts until the next slot, which adds one History entry', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')

  await bag.openAppAt('2027-03-02T04:59')
  expect(await bag.readRows()).toEqual(['x*', 'y'])

  await bag.openAppAt('2027-03-02T05:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
  expect(await bag.readHistory()).toEqual(['Reset 1 check'])
})

test('scenario 2: turning auto reset on keeps the checks until the first slot', async () => {
  const bag = await seedDailyTable({ mode: 'off' })
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2027-03-01T10:00')
  await setSchedule(bag.context, bag.tableId, createDailySchedule())

  await bag.openAppAt('2027-03-01T10:01')
  expect(await bag.readRows()).toEqual(['x*', 'y'])

  await bag.openAppAt('2027-03-02T05:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('scenario 3: a new time that has already passed today first fires tomorrow', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2027-03-01T10:00')
  await setSchedule(bag.context, bag.tableId, createDailySchedule('09:00'))

  await bag.openAppAt('2027-03-02T08:59')
  expect(await bag.readRows()).toEqual(['x*', 'y'])

  await bag.openAppAt('2027-03-02T09:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('scenario 4: a slot fires once after a move to an earlier time zone', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-02T06:00', 'x')
  bag.context.clock.setTimeZone('America/Los_Angeles')

  await bag.openAppAt('2027-03-02T05:01')
  expect(await bag.readRows()).toEqual(['x*', 'y'])

  await bag.openAppAt('2027-03-03T05:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('a check made before the repeated slot of an earlier time zone survives it', async () => {
  const bag = await seedDailyTable()
  await bag.openAppAt('2027-03-02T06:00')
  bag.context.clock.setTimeZone('America/Los_Angeles')
  await bag.checkItemsAt('2027-03-02T04:00', 'x')

  await bag.openAppAt('2027-03-02T05:01')

  expect(await bag.readRows()).toEqual(['x*', 'y'])
})

test('a move to an earlier time zone revives no cleared check', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2027-03-02T06:00')

  bag.context.clock.setTimeZone('America/Los_Angeles')

  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('scenario 5: a slot that daylight saving skips fires when the clock passes it', async () => {
  const bag = await seedDailyTable({ time: '02:30' })
  await bag.checkItemsAt('2027-03-13T20:00', 'x')

  bag.context.clock.setInstant('2027-03-14T01:59-05:00')
  expect(await bag.readRows()).toEqual(['x*', 'y'])

  bag.context.clock.setInstant('2027-03-14T03:00-04:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('scenario 6: a slot that daylight saving repeats fires once', async () => {
  const { context, tableId, readRows } = await seedDailyTable({ time: '01:30' })
  context.clock.setInstant('2027-11-07T01:40-04:00')
  await setItemChecked(context, tableId, 'x')
  context.clock.setInstant('2027-11-07T01:10-05:00')
  await setItemChecked(context, tableId, 'y')

  context.clock.setInstant('2027-11-07T01:31-05:00')
  await refreshTables(context)

  expect(await readRows()).toEqual(['x*', 'y*'])
})

test('scenario 7: resets continue after the clock was wrongly set years ahead', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2030-01-01T12:00')

  await bag.checkItemsAt('2027-03-01T08:00', 'y')
  expect(await bag.readRows()).toEqual(['x*', 'y*'])

  await bag.openAppAt('2027-03-02T05:00')
  expect(await bag.readRows()).toEqual(['x', 'y'])
})

test('scenario 8: restoring a reset keeps a later rename and deletion', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x', 'y')
  await bag.openAppAt('2027-03-02T06:00')
  await bag.renameItem('x', 'renamed')
  await bag.deleteItem('y')

  await bag.restoreEntry('Reset 2 checks')

  expect(await bag.readRows()).toEqual(['renamed*'])
})
