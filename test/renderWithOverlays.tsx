import '@/i18n'
import { render } from '@testing-library/react-native'
import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { OverlayProvider } from '@/components/ui/OverlayProvider'

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <OverlayProvider>{children}</OverlayProvider>
    </GestureHandlerRootView>
  )
}

/** Renders `element` alone, with the providers that sheets and the snackbar need. */
export function renderWithOverlays(element: ReactElement) {
  return render(element, { wrapper: Providers })
}
