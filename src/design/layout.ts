import { useWindowDimensions } from 'react-native'

const WIDE_LAYOUT_MIN_WIDTH = 768
/** A phone in landscape is wide enough for the sidebar, but too short to show its list. */
const WIDE_LAYOUT_MIN_HEIGHT = 480
const MAX_SIDEBAR_WIDTH = 380
const MAX_SIDEBAR_FRACTION = 0.44
const MIN_SCALED_PANE_WIDTH = 280

/** Whether the window shows the sidebar beside the current screen. */
export function useIsWideLayout(): boolean {
  return useSidebarWidth() > 0
}

/** Returns 0 in a window that is too small for the sidebar. */
export function useSidebarWidth(): number {
  const { width, height } = useWindowDimensions()
  if (width < WIDE_LAYOUT_MIN_WIDTH || height < WIDE_LAYOUT_MIN_HEIGHT) return 0
  return Math.min(MAX_SIDEBAR_WIDTH, Math.round(width * MAX_SIDEBAR_FRACTION))
}

/** Whether text is too large for a label and its control to share a line of the current screen. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return (width - useSidebarWidth()) / fontScale < MIN_SCALED_PANE_WIDTH
}
