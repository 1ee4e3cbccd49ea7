import type { Timestamp } from './localTime'

export interface Settings {
  syncEnabled: boolean
  lastSyncAt: Timestamp | null
  /** The directory that the user picked for sync on Android. */
  syncDirectoryUri: string | null
  adFree: boolean
  defaultInputTableId: string | null
  appearance: 'light' | 'dark' | 'system'
}

export const DEFAULT_SETTINGS: Settings = {
  syncEnabled: false,
  lastSyncAt: null,
  syncDirectoryUri: null,
  adFree: false,
  defaultInputTableId: null,
  appearance: 'system',
}
