import { createContext, use } from 'react'
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'

export const SettingsContext = createContext(DEFAULT_SETTINGS)

/** Returns the stored settings. They load before the first screen renders. */
export function useSettings(): Settings {
  return use(SettingsContext)
}
