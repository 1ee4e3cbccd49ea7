import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { useTheme } from '@/design/ThemeProvider'
import { RowCells } from './RowCells'

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
})

interface DraggedRowProps {
  rowId: string
  pointerOffset: number
  pointerY: SharedValue<number>
}

/** The lifted copy of a row, which follows the pointer above the list. */
export function DraggedRow({ rowId, pointerOffset, pointerY }: DraggedRowProps): ReactNode {
  const { colors } = useTheme()
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - pointerOffset }],
  }))
  return (
    <Animated.View
      aria-hidden
      style={[styles.row, { boxShadow: `0 6px 18px -4px ${colors.backdrop}` }, positionStyle]}
    >
      <RowCells rowId={rowId} />
    </Animated.View>
  )
}
