import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // Without `queue`, the message and the label of the tapped control interrupt each other on iOS.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  }, [message])
}
