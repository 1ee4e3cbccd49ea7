import type { LocalTime, Timestamp } from '@/domain/localTime'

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

/**
 * Hermes does not keep to `hourCycle`. On Android it formats the hour after midnight as 24, and on
 * iOS the device's 12-hour setting can override it.
 */
function parseFormattedTime(text: string): LocalTime {
  const [month, day, year, hourText, minute] = text.split(/\D+/)
  const cycleLength = /[AP]M/.test(text) ? 12 : 24
  const hour = (Number(hourText) % cycleLength) + (text.includes('PM') ? 12 : 0)
  return `${year}-${month}-${day}T${String(hour).padStart(2, '0')}:${minute}`
}

export function toZonedLocalTime(timestamp: Timestamp, timeZone: string): LocalTime {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone)
  formattersByTimeZone.set(timeZone, formatter)
  return parseFormattedTime(formatter.format(timestamp))
}
