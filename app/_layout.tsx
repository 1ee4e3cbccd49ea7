export { RootLayout as default } from '@/features/app/RootLayout'
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen'

/** Puts the tabs beneath a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: '(tabs)' }
