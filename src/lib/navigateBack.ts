import { router } from 'expo-router'

/** Closes the current screen. A screen that a link opened has no predecessor, so Tables opens. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
