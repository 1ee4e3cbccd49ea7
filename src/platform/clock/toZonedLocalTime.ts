import type { LocalTime, Timestamp } from '@/domain/localTime'

const US_DATE_TIME = /^(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)$/

// Constructing a formatter costs milliseconds on Android.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>()

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    })
  formattersByTimeZone.set(timeZone, formatter)
  return formatter
}

export function toZonedLocalTime(timestamp: Timestamp, timeZone: string): LocalTime {
  return getFormatter(timeZone).format(timestamp).replace(US_DATE_TIME, '$3-$1-$2T$4:$5')
}
