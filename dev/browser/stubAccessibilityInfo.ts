import { AccessibilityInfo } from 'react-native'

/** Adds the screen reader methods that react-native-web lacks. */
export function stubAccessibilityInfo(): void {
  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: () => undefined,
    sendAccessibilityEvent: () => undefined,
  })
}
