import { useWindowDimensions } from 'react-native'

const MIN_SCALED_WIDTH = 280

/** Whether text is too large for a label and its control to share a line of this window. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
