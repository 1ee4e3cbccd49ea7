import type { Schedule } from '@/domain/resetSchedule'
import { createDateFormatter } from '@/lib/dateFormatter'
import { createDailySchedule } from '../../../test/tableHelpers'
import { describeSlot, formatScheduleSummary } from './scheduleText'

const formatter = createDateFormatter({
  uses24HourClock: false,
  isDayBeforeMonth: false,
  firstWeekday: 7,
})

test.each<[Partial<Schedule>, string]>([
  [{ mode: 'off' }, 'Off'],
  [{ mode: 'daily' }, 'Daily 5:00 AM'],
  [{ mode: 'weekly', weekdays: [1] }, 'Mon 5:00 AM'],
  [{ mode: 'weekly', weekdays: [3, 7] }, 'Sun, Wed 5:00 AM'],
  [{ mode: 'weekly', weekdays: [1, 2, 3, 4, 5], time: '21:00' }, 'Weekdays 9:00 PM'],
  [{ mode: 'weekly', weekdays: [6, 7] }, 'Weekends 5:00 AM'],
  [{ mode: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'Daily 5:00 AM'],
  [{ mode: 'monthly', monthDay: 1 }, 'Monthly, 1st'],
  [{ mode: 'monthly', monthDay: 12 }, 'Monthly, 12th'],
  [{ mode: 'monthly', monthDay: 22 }, 'Monthly, 22nd'],
  [{ mode: 'monthly', monthDay: 23 }, 'Monthly, 23rd'],
])('summarizes %j as %s', (changes, expected) => {
  expect(formatScheduleSummary({ ...createDailySchedule(), ...changes }, formatter)).toBe(expected)
})

test.each([
  ['2027-01-08T07:13', 'Today at 7:13 AM', 'January 8, in 1 minute'],
  ['2027-01-08T21:00', 'Today at 9:00 PM', 'January 8, in 14 hours'],
  ['2027-01-09T05:00', 'Tomorrow at 5:00 AM', 'January 9, in 22 hours'],
  ['2027-01-11T05:00', 'Monday at 5:00 AM', 'January 11, in 3 days'],
  ['2027-01-15T05:00', 'Jan 15 at 5:00 AM', 'Friday, in 7 days'],
])('on Friday at 07:12, describes the slot %s as %s', (slot, title, detail) => {
  expect(describeSlot(slot, '2027-01-08T07:12', formatter)).toMatchObject({ title, detail })
})
