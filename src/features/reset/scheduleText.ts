import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { getTimeOfDay, toCalendarDay, type LocalTime } from '@/domain/localTime'
import type { Schedule } from '@/domain/resetSchedule'
import { i18n } from '@/i18n'
import type { DateFormatter } from '@/lib/dateFormatter'

const DAYS_PER_WEEK = 7
const MINUTES_PER_HOUR = 60

export function formatMonthDay(monthDay: number): string {
  return i18n.t('reset.monthDay', { count: monthDay, ordinal: true })
}

function formatWeekdays(weekdays: number[], formatter: DateFormatter): string {
  switch ([...weekdays].sort().join()) {
    case '1,2,3,4,5,6,7':
      return i18n.t('reset.modes.daily')
    case '1,2,3,4,5':
      return i18n.t('reset.summary.weekdays')
    case '6,7':
      return i18n.t('reset.summary.weekends')
    default:
      return formatter.orderedWeekdays
        .filter((weekday) => weekdays.includes(weekday))
        .map((weekday) => formatter.formatWeekday(weekday, 'short'))
        .join(', ')
  }
}

/** Returns "Off", "Daily 5:00 AM", "Mon, Thu 6:00 AM" or "Monthly, 1st". */
export function formatScheduleSummary(schedule: Schedule, formatter: DateFormatter): string {
  if (schedule.mode === 'off') return i18n.t('reset.modes.off')
  if (schedule.mode === 'monthly') {
    return i18n.t('reset.summary.monthly', { day: formatMonthDay(schedule.monthDay) })
  }
  const days =
    schedule.mode === 'daily'
      ? i18n.t('reset.modes.daily')
      : formatWeekdays(schedule.weekdays, formatter)
  return i18n.t('reset.summary.daysAndTime', { days, time: formatter.formatTime(schedule.time) })
}

function formatSlotDay(slot: LocalTime, dayCount: number, formatter: DateFormatter): string {
  if (dayCount === 0) return i18n.t('reset.next.today')
  if (dayCount === 1) return i18n.t('reset.next.tomorrow')
  return formatter.formatDate(slot, dayCount < DAYS_PER_WEEK ? 'weekday' : 'short')
}

function formatDelay(dayCount: number, minuteCount: number): string {
  if (dayCount > 1) return i18n.t('reset.next.inDays', { count: dayCount })
  if (minuteCount < MINUTES_PER_HOUR) return i18n.t('reset.next.inMinutes', { count: minuteCount })
  return i18n.t('reset.next.inHours', { count: Math.round(minuteCount / MINUTES_PER_HOUR) })
}

export interface SlotDescription {
  /** "Monday 5:00 AM" */
  summary: string
  /** "Monday at 5:00 AM" */
  title: string
  /** "January 11, in 3 days" */
  detail: string
}

/** Describes a future `slot` as seen at `localTime`. */
export function describeSlot(
  slot: LocalTime,
  localTime: LocalTime,
  formatter: DateFormatter,
): SlotDescription {
  const dayCount = differenceInCalendarDays(toCalendarDay(slot), toCalendarDay(localTime))
  const minuteCount = differenceInMinutes(`${slot}:00Z`, `${localTime}:00Z`)
  const day = formatSlotDay(slot, dayCount, formatter)
  const time = formatter.formatTime(getTimeOfDay(slot))
  // The detail names whichever of the date and the weekday the title does not.
  const date = formatter.formatDate(slot, dayCount < DAYS_PER_WEEK ? 'long' : 'weekday')
  return {
    summary: i18n.t('reset.summary.daysAndTime', { days: day, time }),
    title: i18n.t('reset.next.title', { day, time }),
    detail: i18n.t('reset.next.detail', { date, delay: formatDelay(dayCount, minuteCount) }),
  }
}
