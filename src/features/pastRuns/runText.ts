import { addLocalMinutes, getLocalDate, type LocalDate } from '@/domain/localTime'
import type { PastRun } from '@/domain/pastRuns'
import { i18n } from '@/i18n'
import type { DateFormatter } from '@/lib/dateFormatter'

const MINUTES_PER_DAY = 24 * 60

/**
 * Returns the date on which most of a one-day run lies: the day before a morning reset, or the day
 * of an evening reset. Returns null for a longer run, and for one whose reset time is unknown.
 */
export function getSingleRunDate(run: PastRun, resetTime: string): LocalDate | null {
  if (!run.hasCurrentSchedule || run.startDate === null) return null
  const slot = `${run.endDate}T${resetTime}`
  if (run.startDate < getLocalDate(addLocalMinutes(slot, -MINUTES_PER_DAY))) return null
  return getLocalDate(addLocalMinutes(slot, -MINUTES_PER_DAY / 2))
}

/** Returns "Fri, Jan 8", "Dec 28 – Jan 4" or "Until Jan 4". */
export function formatRunPeriod(run: PastRun, resetTime: string, formatter: DateFormatter): string {
  if (run.startDate === null) {
    return i18n.t('pastRuns.until', { date: formatter.formatDate(run.endDate, 'short') })
  }
  const singleDate = getSingleRunDate(run, resetTime)
  return singleDate === null
    ? formatter.formatDateRange(run.startDate, run.endDate)
    : formatter.formatDate(singleDate, 'shortWithWeekday')
}
