import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { getISODay } from 'date-fns/getISODay'
import { toCalendarDay, type LocalTime } from './localTime'

export const RESET_MODES = ['off', 'daily', 'weekly', 'monthly'] as const

export interface Schedule {
  mode: (typeof RESET_MODES)[number]
  /** `HH:mm`. */
  time: string
  /** ISO weekdays in ascending order: Monday is 1. */
  weekdays: number[]
  /** 1 to 31, clamped to the last day of a shorter month. */
  monthDay: number
}

/** Two consecutive slots are at most this many days apart. */
const MAX_SLOT_INTERVAL_DAYS = 31

function isScheduledDay(schedule: Schedule, day: Date): boolean {
  if (schedule.mode === 'weekly') return schedule.weekdays.includes(getISODay(day))
  if (schedule.mode === 'monthly') {
    return day.getDate() === Math.min(schedule.monthDay, getDaysInMonth(day))
  }
  return true
}

function findSlot(
  schedule: Schedule,
  localTime: LocalTime,
  dayStep: 1 | -1,
  isMatch: (slot: LocalTime) => boolean,
): LocalTime | null {
  if (schedule.mode === 'off') return null
  const firstDay = toCalendarDay(localTime)
  for (let dayCount = 0; dayCount <= MAX_SLOT_INTERVAL_DAYS; dayCount++) {
    const day = addDays(firstDay, dayCount * dayStep)
    if (!isScheduledDay(schedule, day)) continue
    const slot = `${formatISO(day, { representation: 'date' })}T${schedule.time}`
    if (isMatch(slot)) return slot
  }
  return null
}

/** Returns the latest slot at or before `localTime`, or null if `schedule` has no slots. */
export function getLatestSlot(schedule: Schedule, localTime: LocalTime): LocalTime | null {
  return findSlot(schedule, localTime, -1, (slot) => slot <= localTime)
}

/** Returns the first slot after `localTime`, or null if `schedule` has no slots. */
export function getNextSlot(schedule: Schedule, localTime: LocalTime): LocalTime | null {
  return findSlot(schedule, localTime, 1, (slot) => slot > localTime)
}

export function isScheduleValid({ mode, weekdays }: Schedule): boolean {
  return mode !== 'weekly' || weekdays.length > 0
}

/** Compares only the fields that the schedules' mode uses. */
export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  if (first.mode !== second.mode) return false
  if (first.mode === 'off') return true
  if (first.time !== second.time) return false
  if (first.mode === 'weekly') return first.weekdays.join() === second.weekdays.join()
  return first.mode === 'daily' || first.monthDay === second.monthDay
}
