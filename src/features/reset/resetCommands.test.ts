import { listHistoryEntries } from '@/db/historyRepository'
import type { Schedule } from '@/domain/resetSchedule'
import { deleteTable } from '@/features/tables/tableCommands'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { createDailySchedule, findRowId, seedTable } from '../../../test/tableHelpers'
import { recordResets, setSchedule } from './resetCommands'

async function seedCheckedTable() {
  const bag = await seedDailyTable()
  await bag.checkItemsAt('2027-03-01T07:00', 'x')
  return bag
}

afterEach(() => jest.restoreAllMocks())

describe('recording a reset', () => {
  test('writes no rows', async () => {
    const bag = await seedCheckedTable()
    const expectedRows = bag.context.connection.dumpTables().checklistRows

    await bag.openAppAt('2027-03-02T06:00')

    expect(bag.context.connection.dumpTables().checklistRows).toEqual(expectedRows)
  })

  test('dates the History entry at the slot', async () => {
    const bag = await seedCheckedTable()

    await bag.openAppAt('2027-03-02T09:30')

    expect(await listHistoryEntries(bag.context.database)).toMatchObject([
      { localTime: '2027-03-02T05:00' },
    ])
  })

  test('sets lastResetAt to the time of recording', async () => {
    const bag = await seedCheckedTable()

    await bag.openAppAt('2027-03-02T09:30')

    expect(await bag.readTable()).toMatchObject({ lastResetAt: Date.parse('2027-03-02T14:30Z') })
  })

  test('adds no entry when nothing was checked', async () => {
    const bag = await seedDailyTable()

    await bag.openAppAt('2027-03-02T06:00')

    expect(await bag.readHistory()).toEqual([])
  })

  test.each([
    ['after several missed slots', ['2027-03-09T06:00']],
    ['when the app opens twice in a period', ['2027-03-02T06:00', '2027-03-02T07:00']],
    ['when the next period has no checks', ['2027-03-02T06:00', '2027-03-03T06:00']],
  ])('adds one entry %s', async (_title, localTimes) => {
    const bag = await seedCheckedTable()

    for (const localTime of localTimes) await bag.openAppAt(localTime)

    expect(await bag.readHistory()).toEqual(['Reset 1 check'])
  })

  test('happens before a write replaces an expired check', async () => {
    const bag = await seedCheckedTable()

    await bag.checkItemsAt('2027-03-02T07:00', 'x')

    expect(await bag.readHistory()).toEqual(['Reset 1 check'])
  })

  test('orders the entries of several tables by their slots', async () => {
    const bag = await seedCheckedTable()
    await seedTable(bag.context, 'Gym bag', ['a*', 'b*'], {
      schedule: createDailySchedule('21:00'),
    })

    await bag.openAppAt('2027-03-02T06:00')

    expect(await bag.readHistory()).toEqual(['Reset 1 check', 'Reset 2 checks'])
  })

  test('skips a deleted table', async () => {
    const bag = await seedCheckedTable()
    await deleteTable(bag.context, bag.tableId)

    await bag.openAppAt('2027-03-02T06:00')

    expect(await bag.readHistory()).toEqual(['Deleted table, 2 rows'])
  })

  test('includes a widget tap made before the slot', async () => {
    const { context, tableId, ...bag } = await seedCheckedTable()
    const rowId = await findRowId(context, tableId, 'y')
    context.widgetHost.addTap({ tableId, rowId, checked: true, ...context.clock.getTime() })

    await bag.openAppAt('2027-03-02T06:00')

    expect(await bag.readHistory()).toEqual(['Reset 2 checks'])
  })

  test('continues when the widget taps cannot be read', async () => {
    const bag = await seedCheckedTable()
    jest.spyOn(bag.context.widgetHost, 'readTaps').mockRejectedValue(new Error('No app group'))
    jest.spyOn(console, 'warn').mockImplementation()

    await bag.openAppAt('2027-03-02T06:00')

    expect(await bag.readHistory()).toEqual(['Reset 1 check'])
  })

  test('changes nothing when its last write fails', async () => {
    const { context } = await seedCheckedTable()
    context.clock.setLocalTime('2027-03-02T06:00')

    await expectAtomicFailure(context, () => recordResets(context))
  })
})

describe('setSchedule', () => {
  test.each<[string, Partial<Schedule>]>([
    ['turning it off', { mode: 'off' }],
    ['a later time', { time: '23:00' }],
    ['a longer period', { mode: 'monthly', monthDay: 20 }],
  ])('revives no cleared check by %s', async (_title, changes) => {
    const bag = await seedCheckedTable()
    await bag.openAppAt('2027-03-02T06:00')

    await setSchedule(bag.context, bag.tableId, { ...createDailySchedule(), ...changes })

    expect(await bag.readRows()).toEqual(['x', 'y'])
  })

  test.each<[Partial<Schedule>, Partial<Schedule>]>([
    [{ mode: 'weekly' }, { weekdays: [1, 4] }],
    [{ mode: 'monthly' }, { monthDay: 15 }],
    [{ mode: 'monthly' }, { time: '22:00' }],
  ])('changes %j by %j', async (schedule, changes) => {
    const bag = await seedDailyTable(schedule)

    await setSchedule(bag.context, bag.tableId, {
      ...createDailySchedule(),
      ...schedule,
      ...changes,
    })

    expect(await bag.readTable()).toMatchObject({ schedule: changes })
  })

  test('keeps effectiveFrom when the schedule is the same', async () => {
    const bag = await seedCheckedTable()

    await setSchedule(bag.context, bag.tableId, createDailySchedule())

    expect(await bag.readTable()).toMatchObject({ schedule: { effectiveFrom: '2027-03-01T06:00' } })
  })

  test('rejects a weekly schedule without a weekday', async () => {
    const { context, tableId } = await seedDailyTable()

    const result = setSchedule(context, tableId, {
      ...createDailySchedule(),
      mode: 'weekly',
      weekdays: [],
    })

    await expect(result).rejects.toThrow('schedule.weekdays is empty')
  })

  test('changes nothing when its last write fails', async () => {
    const { context, tableId } = await seedDailyTable()

    await expectAtomicFailure(context, () =>
      setSchedule(context, tableId, createDailySchedule('09:00')),
    )
  })
})
