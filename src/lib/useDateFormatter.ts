import { useCalendars, useLocales } from 'expo-localization'
import { useMemo } from 'react'
import { createDateFormatter, type DateFormatter } from './dateFormatter'
import { getDatePreferences } from './datePreferences'

/** Returns a formatter that follows the device's settings as they change. */
export function useDateFormatter(): DateFormatter {
  const [{ languageTag }] = useLocales()
  const [calendar] = useCalendars()
  return useMemo(
    () => createDateFormatter(getDatePreferences(languageTag, calendar)),
    [languageTag, calendar],
  )
}
