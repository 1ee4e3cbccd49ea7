import type { ClockTime, LocalTime, Timestamp } from '@/domain/localTime'

export interface Clock {
  getTime(): ClockTime
  /** Converts `timestamp` to the device's current time zone. */
  toLocalTime(timestamp: Timestamp): LocalTime
  /** Calls `listener` whenever the local time changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void
}
