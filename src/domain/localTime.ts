/** Milliseconds since the Unix epoch. */
export type Timestamp = number

/** A `YYYY-MM-DDTHH:mm` wall-clock time. Local times compare as strings; `''` precedes all. */
export type LocalTime = string

/** A `YYYY-MM-DD` calendar date. */
export type LocalDate = string

/** One reading of the device's clock. */
export interface ClockTime {
  timestamp: Timestamp
  localTime: LocalTime
}

export function getLocalDate(localTime: LocalTime): LocalDate {
  return localTime.slice(0, 10)
}

/** Returns the `HH:mm` part of `localTime`. */
export function getTimeOfDay(localTime: LocalTime): string {
  return localTime.slice(11)
}

/** Adds wall-clock minutes. The arithmetic runs in UTC, which has no daylight saving. */
export function addLocalMinutes(localTime: LocalTime, minuteCount: number): LocalTime {
  return new Date(Date.parse(`${localTime}:00Z`) + minuteCount * 60_000).toISOString().slice(0, 16)
}

/** Returns the day of `localTime` for date-fns. It uses noon, which no zone transition skips. */
export function toCalendarDay(localTime: LocalTime | LocalDate): Date {
  return new Date(`${getLocalDate(localTime)}T12:00:00`)
}
