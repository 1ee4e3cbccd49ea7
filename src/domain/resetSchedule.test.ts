import * as fc from 'fast-check'
import { addLocalMinutes } from './localTime'
import { getLatestSlot, getNextSlot, type Schedule } from './resetSchedule'

const DAILY: Schedule = { mode: 'daily', time: '05:00', weekdays: [1], monthDay: 1 }
const MONDAYS: Schedule = { ...DAILY, mode: 'weekly' }
const MONTH_END: Schedule = { ...DAILY, mode: 'monthly', monthDay: 31 }

function getSurroundingSlots(schedule: Schedule, localTime: string) {
  return [getLatestSlot(schedule, localTime), getNextSlot(schedule, localTime)]
}

describe('the latest and the next slot', () => {
  test.each([
    ['a minute before a slot', DAILY, '2027-03-02T04:59', '2027-03-01', '2027-03-02'],
    ['exactly at a slot', DAILY, '2027-03-02T05:00', '2027-03-02', '2027-03-03'],
    ['across a year boundary', DAILY, '2027-01-01T00:00', '2026-12-31', '2027-01-01'],
    ['early on the only weekday', MONDAYS, '2027-03-08T04:59', '2027-03-01', '2027-03-08'],
    ['at the slot of the only weekday', MONDAYS, '2027-03-08T05:00', '2027-03-08', '2027-03-15'],
    ['in a leap February', MONTH_END, '2028-02-10T12:00', '2028-01-31', '2028-02-29'],
    ['31 days after the latest slot', MONTH_END, '2027-08-31T04:59', '2027-07-31', '2027-08-31'],
    ['31 days before the next slot', MONTH_END, '2027-07-31T05:00', '2027-07-31', '2027-08-31'],
  ])('%s', (_title, schedule, localTime, latestDate, nextDate) => {
    expect(getSurroundingSlots(schedule, localTime)).toEqual([
      `${latestDate}T05:00`,
      `${nextDate}T05:00`,
    ])
  })

  test.each([
    ['Mon/Wed/Fri', { ...MONDAYS, weekdays: [1, 3, 5] }, ['2027-03-05T05:00', '2027-03-08T05:00']],
    ['monthly on the 31st', MONTH_END, ['2027-02-28T05:00', '2027-03-31T05:00']],
  ])('scenario 9: on a Sunday between slots, %s', (_title, schedule, expected) => {
    expect(getSurroundingSlots(schedule, '2027-03-07T12:00')).toEqual(expected)
  })

  test.each<[string, Schedule]>([
    ['the mode is off', { ...DAILY, mode: 'off' }],
    ['a weekly schedule has no weekday', { ...MONDAYS, weekdays: [] }],
  ])('are null when %s', (_title, schedule) => {
    expect(getSurroundingSlots(schedule, '2027-03-07T12:00')).toEqual([null, null])
  })
})

describe('for any schedule and local time', () => {
  const MINUTES_PER_DAY = 24 * 60
  const localTimes = fc
    .integer({ min: 0, max: 4 * 366 * MINUTES_PER_DAY })
    .map((minuteCount) => addLocalMinutes('2026-01-01T00:00', minuteCount))
  const schedules = fc.record<Schedule>({
    mode: fc.constantFrom('daily', 'weekly', 'monthly'),
    time: localTimes.map((localTime) => localTime.slice(11)),
    weekdays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
  })
  const samples = fc.tuple(schedules, localTimes).map(([schedule, localTime]) => ({
    schedule,
    localTime,
    latestSlot: String(getLatestSlot(schedule, localTime)),
    nextSlot: String(getNextSlot(schedule, localTime)),
  }))
  const parameters = { seed: 20270301, numRuns: 500 }

  test('the local time is in [latestSlot, nextSlot)', () => {
    const property = fc.property(samples, ({ localTime, latestSlot, nextSlot }) => {
      expect([latestSlot <= localTime, localTime < nextSlot]).toEqual([true, true])
    })
    fc.assert(property, parameters)
  })

  test('both slots have the scheduled time of day', () => {
    const property = fc.property(samples, ({ schedule, latestSlot, nextSlot }) => {
      expect([latestSlot.slice(11), nextSlot.slice(11)]).toEqual([schedule.time, schedule.time])
    })
    fc.assert(property, parameters)
  })

  test('no slot lies between the latest and the next slot', () => {
    const property = fc.property(samples, ({ schedule, latestSlot, nextSlot }) => {
      expect(getNextSlot(schedule, latestSlot)).toBe(nextSlot)
    })
    fc.assert(property, parameters)
  })

  test('a slot is its own latest slot', () => {
    const property = fc.property(samples, ({ schedule, nextSlot }) => {
      expect(getLatestSlot(schedule, nextSlot)).toBe(nextSlot)
    })
    fc.assert(property, parameters)
  })

  test('a weekly slot is on a selected weekday', () => {
    const property = fc.property(schedules, localTimes, (schedule, localTime) => {
      const slot = getNextSlot({ ...schedule, mode: 'weekly' }, localTime)
      expect(schedule.weekdays).toContain(new Date(`${slot}Z`).getUTCDay() || 7)
    })
    fc.assert(property, parameters)
  })

  test('a monthly schedule skips no month', () => {
    const property = fc.property(schedules, localTimes, (schedule, localTime) => {
      const [latestMonth, nextMonth] = getSurroundingSlots(
        { ...schedule, mode: 'monthly' },
        localTime,
      ).map((slot) => new Date(`${slot}Z`).getUTCMonth())
      expect(nextMonth).toBe((latestMonth + 1) % 12)
    })
    fc.assert(property, parameters)
  })
})
