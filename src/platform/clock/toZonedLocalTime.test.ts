import { toZonedLocalTime } from './toZonedLocalTime'

test.each([
  ['2027-03-01T05:00Z', 'America/New_York', '2027-03-01T00:00'],
  ['2027-03-14T07:00Z', 'America/New_York', '2027-03-14T03:00'],
  ['2027-01-09T07:30Z', 'America/Los_Angeles', '2027-01-08T23:30'],
  ['2026-12-31T18:30Z', 'Asia/Kathmandu', '2027-01-01T00:15'],
])('converts %s in %s to %s', (instant, timeZone, expected) => {
  expect(toZonedLocalTime(Date.parse(instant), timeZone)).toBe(expected)
})

test('uses the default zone of the runtime for a name that it rejects', () => {
  expect(toZonedLocalTime(Date.parse('2027-03-01T06:00'), 'Unknown/Zone')).toBe('2027-03-01T06:00')
})
