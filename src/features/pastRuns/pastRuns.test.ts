import { countStreak, listPastRuns } from '@/domain/pastRuns'
import { setSchedule } from '@/features/reset/resetCommands'
import { createDateFormatter } from '@/lib/dateFormatter'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { createDailySchedule } from '../../../test/tableHelpers'
import { formatRunPeriod } from './runText'

type SeededTable = Awaited<ReturnType<typeof seedDailyTable>>

const formatter = createDateFormatter({
  uses24HourClock: false,
  isDayBeforeMonth: false,
  firstWeekday: 7,
})

async function readRunsAt(bag: SeededTable, localTime: string) {
  await bag.openAppAt(localTime)
  const table = await bag.readTable()
  return listPastRuns(table, localTime).map((run) => {
    const result = run.checkedCount === 0 ? 'missed' : `${run.checkedCount}/${run.totalCount}`
    return `${formatRunPeriod(run, table.schedule.time, formatter)}: ${result}`
  })
}

test('the period in progress is not a past run', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')

  expect(await readRunsAt(bag, '2027-03-02T04:59')).toEqual([])
})

test('each ended period is a run, and one without checks is missed', async () => {
  const bag = await seedDailyTable({ mode: 'weekly' })
  await bag.checkItemsAt('2027-03-03T09:00', 'x', 'y')
  await bag.checkItemsAt('2027-03-17T09:00', 'x')

  expect(await readRunsAt(bag, '2027-03-29T05:00')).toEqual([
    'Mar 22 – 29: missed',
    'Mar 15 – 22: 1/2',
    'Mar 8 – 15: missed',
    'Mar 1 – 8: 2/2',
  ])
})

test.each([
  ['05:00', '2027-03-02T05:00'],
  ['00:00', '2027-03-02T00:00'],
  ['21:00', '2027-03-01T21:00'],
])('a daily run that ends at %s is named after the day that it covers', async (time, slot) => {
  const bag = await seedDailyTable({ time })
  await bag.checkItemsAt('2027-03-01T07:00', 'x')

  expect(await readRunsAt(bag, slot)).toEqual(['Mon, Mar 1: 1/2'])
})

test('a run keeps its counts when a row is deleted later', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2027-03-02T07:00')
  await bag.deleteItem('y')

  expect(await readRunsAt(bag, '2027-03-03T07:00')).toEqual([
    'Tue, Mar 2: missed',
    'Mon, Mar 1: 1/2',
  ])
})

test('a schedule change keeps the missed runs of the old schedule and invents none', async () => {
  const bag = await seedDailyTable({ mode: 'weekly' })
  await bag.checkItemsAt('2027-03-03T09:00', 'x', 'y')
  await bag.checkItemsAt('2027-03-17T09:00', 'x')

  await setSchedule(bag.context, bag.tableId, createDailySchedule())

  expect(await readRunsAt(bag, '2027-03-19T07:00')).toEqual([
    'Thu, Mar 18: missed',
    'Mar 15 – 18: 1/2',
    'Mar 8 – 15: missed',
    'Until Mar 8: 2/2',
  ])
})

test('no run is missed while auto reset is off', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2027-03-02T07:00')

  await setSchedule(bag.context, bag.tableId, { ...createDailySchedule(), mode: 'off' })

  expect(await readRunsAt(bag, '2027-03-20T07:00')).toEqual(['Until Mar 2: 1/2'])
})

test('a run recorded under a wrong future clock is hidden until its date', async () => {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  await bag.openAppAt('2030-01-01T12:00')

  expect(await readRunsAt(bag, '2027-03-01T08:00')).toEqual([])
})

test('missed runs go back ten years at most', async () => {
  const bag = await seedDailyTable()

  expect(await readRunsAt(bag, '2090-01-01T12:00')).toHaveLength(3650)
})

test.each([
  [[], 0],
  [[2, 2, 2], 3],
  [[2, 2, 1, 2], 2],
  [[0, 2, 2], 0],
])('the streak of %j checks out of 2, newest first, is %i', (checkedCounts, expected) => {
  const runs = checkedCounts.map((checkedCount) => ({
    checkedCount,
    totalCount: checkedCount && 2,
  }))

  expect(countStreak(runs)).toBe(expected)
})
