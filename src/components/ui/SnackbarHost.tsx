import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSidebarWidth } from '@/design/layout'
import { BottomInset } from './BottomInset'
import { useIsSheetOpen } from './sheetStore'
import { Snackbar } from './Snackbar'
import { hideSnackbar, useSnackbarStore } from './snackbarStore'

const MARGIN = 12

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
  },
})

/** Positions the snackbar above the screen's bottom controls, or at the top while a sheet is open. */
export function SnackbarHost(): ReactNode {
  const { content, sequenceNumber, bottomOffset } = useSnackbarStore()
  const { top } = useSafeAreaInsets()
  const sidebarWidth = useSidebarWidth()
  const isSheetOpen = useIsSheetOpen()

  // An action must not outlive the screens that it refers to.
  useEffect(() => hideSnackbar, [])

  if (!content) return null
  const position = isSheetOpen
    ? { left: 0, top: top + MARGIN }
    : { left: sidebarWidth, bottom: bottomOffset + MARGIN }
  return (
    <View style={[styles.host, position]}>
      <Snackbar key={sequenceNumber} {...content} />
      <BottomInset />
    </View>
  )
}
