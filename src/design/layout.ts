import { useWindowDimensions } from 'react-native'

const WIDE_LAYOUT_MIN_WIDTH = 768
const MAX_SIDEBAR_WIDTH = 380
const MAX_SIDEBAR_FRACTION = 0.44

/** Whether the window shows the sidebar beside the current screen. */
export function useIsWideLayout(): boolean {
  return useSidebarWidth() > 0
}

/** Returns 0 in a window that is too narrow for the sidebar. */
export function useSidebarWidth(): number {
  const { width } = useWindowDimensions()
  if (width < WIDE_LAYOUT_MIN_WIDTH) return 0
  return Math.min(MAX_SIDEBAR_WIDTH, Math.round(width * MAX_SIDEBAR_FRACTION))
}
