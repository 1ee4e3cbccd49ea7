import { createStoredSchedule, getCheckedLocalTime, getResetState, isChecked } from './resetState'
import type { StoredSchedule } from './table'

const DAILY: StoredSchedule = {
  mode: 'daily',
  time: '05:00',
  weekdays: [1],
  monthDay: 1,
  effectiveFrom: '2027-03-01T06:00',
  previousCutoff: '',
}

function getStateAt(localTime: string, schedule = DAILY) {
  return getResetState({ schedule, lastResetSlot: '' }, localTime)
}

test.each([
  ['26 hours ahead is from another time zone', '2027-03-03T08:00', true],
  ['over 26 hours ahead is from a wrong clock', '2027-03-03T08:01', false],
])('a check %s', (_title, checkedLocalTime, expected) => {
  expect(isChecked(checkedLocalTime, getStateAt('2027-03-02T06:00'))).toBe(expected)
})

test.each<[StoredSchedule['mode'], string]>([
  ['daily', '2027-03-02T05:00'],
  ['off', ''],
])('mode %s, set under a wrong future clock, has the cutoff %j', (mode, expectedCutoff) => {
  const schedule = createStoredSchedule({ ...DAILY, mode }, getStateAt('2030-01-01T12:00'))

  expect(getStateAt('2027-03-02T06:00', schedule).cutoff).toBe(expectedCutoff)
})

test('changing the reset time to the current minute clears no check', () => {
  const schedule = createStoredSchedule({ ...DAILY, time: '09:00' }, getStateAt('2027-03-01T09:00'))

  expect(isChecked('2027-03-01T07:00', getStateAt('2027-03-01T09:00', schedule))).toBe(true)
})

describe('while the cutoff, set in a later time zone, is ahead of the local time', () => {
  const remoteSchedule = createStoredSchedule(DAILY, getStateAt('2027-03-02T05:30'))
  const state = getStateAt('2027-03-01T20:30', remoteSchedule)

  test('a new check counts', () => {
    expect(isChecked(getCheckedLocalTime(true, state), state)).toBe(true)
  })

  test('a schedule change does not move the cutoff back', () => {
    const schedule = createStoredSchedule({ ...DAILY, time: '22:00' }, state)

    expect(getStateAt('2027-03-01T22:00', schedule).cutoff).toBe('2027-03-02T05:00')
  })
})
