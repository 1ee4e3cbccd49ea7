import { createDateFormatter } from './dateFormatter'
import { getDatePreferences } from './datePreferences'

function createFormatter({ languageTag = 'en-US', uses24hourClock = false, firstWeekday = 1 }) {
  return createDateFormatter(getDatePreferences(languageTag, { uses24hourClock, firstWeekday }))
}

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['21:30', false, '9:30 PM'],
  ['00:05', true, '00:05'],
  ['21:30', true, '21:30'],
])('formats %s with uses24hourClock %s as %s', (time, uses24hourClock, expected) => {
  expect(createFormatter({ uses24hourClock }).formatTime(time)).toBe(expected)
})

test.each([
  ['en-US', 'Monday, January 4'],
  ['ja-JP', 'Monday, January 4'],
  ['en-GB', 'Monday 4 January'],
  ['de-DE', 'Monday 4 January'],
  ['ar-EG', 'Monday 4 January'],
])('follows the date order of %s', (languageTag, expected) => {
  const formatter = createFormatter({ languageTag })

  expect(formatter.formatDate('2027-01-04T23:59', 'longWithWeekday')).toBe(expected)
})

test.each([
  ['en-US', '2026-12-21', '2026-12-28', 'Dec 21 – 28'],
  ['en-US', '2026-12-28', '2027-01-04', 'Dec 28 – Jan 4'],
  ['en-GB', '2026-12-21', '2026-12-28', '21 – 28 Dec'],
  ['en-GB', '2026-12-28', '2027-01-04', '28 Dec – 4 Jan'],
])('formats the %s range from %s to %s', (languageTag, startDate, endDate, expected) => {
  expect(createFormatter({ languageTag }).formatDateRange(startDate, endDate)).toBe(expected)
})

test.each([
  [1, 'Sun Mon Tue Wed Thu Fri Sat'],
  [2, 'Mon Tue Wed Thu Fri Sat Sun'],
  [7, 'Sat Sun Mon Tue Wed Thu Fri'],
])('orders the week for the device firstWeekday %i', (firstWeekday, expected) => {
  const formatter = createFormatter({ firstWeekday })

  const names = formatter.orderedWeekdays.map((weekday) =>
    formatter.formatWeekday(weekday, 'short'),
  )

  expect(names.join(' ')).toBe(expected)
})
