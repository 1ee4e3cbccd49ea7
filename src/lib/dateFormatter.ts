/**
 * Formats local times in the app's language, with the device's clock format and date order.
 * Inputs are wall-clock strings, so the time zone that Hermes caches cannot shift a result.
 */
import { format } from 'date-fns/format'
import { setISODay } from 'date-fns/setISODay'
import { toCalendarDay, type LocalDate, type LocalTime } from '@/domain/localTime'

export interface DatePreferences {
  uses24HourClock: boolean
  isDayBeforeMonth: boolean
  /** An ISO weekday: Monday is 1. */
  firstWeekday: number
}

type Day = LocalDate | LocalTime

const MONTH_FIRST_PATTERNS = {
  short: 'MMM d',
  long: 'MMMM d',
  shortWithWeekday: 'EEE, MMM d',
  longWithWeekday: 'EEEE, MMMM d',
  shortWithYear: 'MMM d, yyyy',
  weekday: 'EEEE',
}

const DAY_FIRST_PATTERNS: typeof MONTH_FIRST_PATTERNS = {
  short: 'd MMM',
  long: 'd MMMM',
  shortWithWeekday: 'EEE d MMM',
  longWithWeekday: 'EEEE d MMMM',
  shortWithYear: 'd MMM yyyy',
  weekday: 'EEEE',
}

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

/** Carries a weekday or a time of day. No time zone changes its offset on this date. */
const REFERENCE_DATE = '2024-01-10'

export interface DateFormatter {
  uses24HourClock: boolean
  /** The seven ISO weekdays, starting with the device's first weekday. */
  orderedWeekdays: number[]
  /** Formats an `HH:mm` time as "5:00 AM" or "05:00". */
  formatTime: (time: string) => string
  formatDate: (day: Day, style: keyof typeof MONTH_FIRST_PATTERNS) => string
  /** Formats "Dec 28 – Jan 4", and names a shared month once: "Dec 21 – 28". */
  formatDateRange: (startDay: Day, endDay: Day) => string
  formatWeekday: (isoWeekday: number, width: keyof typeof WEEKDAY_PATTERNS) => string
}

export function createDateFormatter(preferences: DatePreferences): DateFormatter {
  const { uses24HourClock, isDayBeforeMonth, firstWeekday } = preferences
  const patterns = isDayBeforeMonth ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS

  function formatDateRange(startDay: Day, endDay: Day): string {
    const isSameMonth = startDay.slice(0, 7) === endDay.slice(0, 7)
    const startPattern = isSameMonth && isDayBeforeMonth ? 'd' : patterns.short
    const endPattern = isSameMonth && !isDayBeforeMonth ? 'd' : patterns.short
    return `${format(toCalendarDay(startDay), startPattern)} – ${format(toCalendarDay(endDay), endPattern)}`
  }

  return {
    uses24HourClock,
    orderedWeekdays: [
      ...ISO_WEEKDAYS.slice(firstWeekday - 1),
      ...ISO_WEEKDAYS.slice(0, firstWeekday - 1),
    ],
    formatTime: (time) =>
      format(new Date(`${REFERENCE_DATE}T${time}:00`), uses24HourClock ? 'HH:mm' : 'h:mm a'),
    formatDate: (day, style) => format(toCalendarDay(day), patterns[style]),
    formatDateRange,
    formatWeekday: (isoWeekday, width) =>
      format(setISODay(toCalendarDay(REFERENCE_DATE), isoWeekday), WEEKDAY_PATTERNS[width]),
  }
}
