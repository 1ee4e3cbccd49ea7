import type { Clock } from '@/platform/clock/Clock'
import { toZonedLocalTime } from '@/platform/clock/toZonedLocalTime'

/** A clock that moves only when told. It starts on Monday 2027-03-01 at 06:00 in New York. */
export class FakeClock implements Clock {
  private timestamp = Date.parse('2027-03-01T06:00-05:00')
  private timeZone = 'America/New_York'
  private readonly listeners = new Set<() => void>()

  getTime = () => ({ timestamp: this.timestamp, localTime: this.toLocalTime(this.timestamp) })

  toLocalTime = (timestamp: number) => toZonedLocalTime(timestamp, this.timeZone)

  subscribe = (listener: () => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  /** Moves to an ISO date and time with an offset, such as `2027-11-07T01:10-05:00`. */
  setInstant(isoDateTime: string) {
    this.setTimestamp(Date.parse(isoDateTime))
  }

  /** Moves to a `YYYY-MM-DDTHH:mm` time in the current zone. */
  setLocalTime(localTime: string) {
    const getError = (timestamp: number) =>
      Date.parse(`${this.toLocalTime(timestamp)}Z`) - Date.parse(`${localTime}Z`)
    // The second correction accounts for a zone transition between the estimate and the result.
    let timestamp = Date.parse(`${localTime}Z`)
    timestamp -= getError(timestamp)
    this.setTimestamp(timestamp - getError(timestamp))
  }

  advanceMinutes(minuteCount: number) {
    this.setTimestamp(this.timestamp + minuteCount * 60_000)
  }

  setTimeZone(timeZone: string) {
    this.timeZone = timeZone
    this.setTimestamp(this.timestamp)
  }

  setTimestamp(timestamp: number) {
    this.timestamp = timestamp
    this.listeners.forEach((listener) => listener())
  }
}
