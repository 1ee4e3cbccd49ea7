import type { Calendar } from 'expo-localization'
import type { DatePreferences } from './dateFormatter'

const ISO_SUNDAY = 7

function isDayBeforeMonth(languageTag: string): boolean {
  const partTypes = new Intl.DateTimeFormat(languageTag, { month: 'numeric', day: 'numeric' })
    .formatToParts(0)
    .map((part) => part.type)
  return partTypes.indexOf('day') < partTypes.indexOf('month')
}

/** Converts from expo-localization's numbering, in which Sunday is 1. */
function toIsoWeekday(weekday: number): number {
  return weekday === 1 ? ISO_SUNDAY : weekday - 1
}

export function getDatePreferences(
  languageTag: string,
  calendar: Pick<Calendar, 'uses24hourClock' | 'firstWeekday'>,
): DatePreferences {
  return {
    uses24HourClock: calendar.uses24hourClock ?? false,
    isDayBeforeMonth: isDayBeforeMonth(languageTag),
    firstWeekday: calendar.firstWeekday === null ? ISO_SUNDAY : toIsoWeekday(calendar.firstWeekday),
  }
}
