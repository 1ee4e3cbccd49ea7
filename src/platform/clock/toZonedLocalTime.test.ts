import { toZonedLocalTime } from './toZonedLocalTime'

afterEach(() => jest.restoreAllMocks())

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

test.each([
  ['03/02/2027, 24:30', '2027-03-02T00:30'],
  ['03/02/2027, 12:30\u202fAM', '2027-03-02T00:30'],
  ['03/02/2027, 7:05\u202fAM', '2027-03-02T07:05'],
  ['03/02/2027, 12:30\u202fPM', '2027-03-02T12:30'],
  ['03/02/2027, 07:05\u202fPM', '2027-03-02T19:05'],
])('reads the Hermes output "%s" as %s', (text, expected) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => text)

  expect(toZonedLocalTime(0, 'UTC')).toBe(expected)
})
