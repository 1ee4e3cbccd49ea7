import type { LocalTime, Timestamp } from '@/domain/localTime'

const US_DATE_TIME = /^(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)$/

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
}

// Constructing a formatter costs milliseconds on Android.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone })
  } catch {
    // Hermes rejects some names that devices report. Its default is the zone at the app's launch.
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS)
  }
}

export function toZonedLocalTime(timestamp: Timestamp, timeZone: string): LocalTime {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone)
  formattersByTimeZone.set(timeZone, formatter)
  return formatter.format(timestamp).replace(US_DATE_TIME, '$3-$1-$2T$4:$5')
}
