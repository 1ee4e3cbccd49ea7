import { PortalHost } from '@rn-primitives/portal'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useIsSheetOpen } from './sheetStore'
import { SnackbarHost } from './SnackbarHost'

/** Renders sheets and the snackbar over `children`, which an open sheet hides from screen readers. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useIsSheetOpen()
  return (
    <View className="flex-1 overflow-hidden">
      <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
      <SnackbarHost />
    </View>
  )
}
