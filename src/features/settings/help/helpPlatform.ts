import { Platform } from 'react-native'

/** The key under `help` in the translations that has this platform's instructions. */
export const HELP_PLATFORM = Platform.OS === 'android' ? 'android' : 'ios'
