import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { RowFrame } from '../state/gridState'

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
})

interface RowOverlayProps {
  frame: RowFrame
  children: ReactNode
}

/** Covers one row, inside the list's scrolling content. */
export function RowOverlay({ frame, children }: RowOverlayProps): ReactNode {
  return <View style={[styles.overlay, { top: frame.top, height: frame.height }]}>{children}</View>
}
