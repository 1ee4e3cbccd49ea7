import { getCalendars } from 'expo-localization'
import type { LocalTime, Timestamp } from '@/domain/localTime'
import type { Clock } from './Clock'
import { toZonedLocalTime } from './toZonedLocalTime'

const MINUTE_MILLISECONDS = 60_000

function toLocalTime(timestamp: Timestamp): LocalTime {
  // Hermes caches its own time zone until the app restarts, so the system is asked each time.
  return toZonedLocalTime(timestamp, getCalendars()[0].timeZone ?? 'UTC')
}

export const systemClock: Clock = {
  toLocalTime,

  getTime() {
    const timestamp = Date.now()
    return { timestamp, localTime: toLocalTime(timestamp) }
  },

  subscribe(listener) {
    let timeout: ReturnType<typeof setTimeout>
    function scheduleNextMinute(): void {
      timeout = setTimeout(
        () => {
          scheduleNextMinute()
          listener()
        },
        MINUTE_MILLISECONDS - (Date.now() % MINUTE_MILLISECONDS),
      )
    }
    scheduleNextMinute()
    return () => clearTimeout(timeout)
  },
}
