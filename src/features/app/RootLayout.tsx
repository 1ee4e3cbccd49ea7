import '@/i18n'
import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { FONT_SOURCES } from '@/design/fonts'
import { ThemeProvider } from '@/design/ThemeProvider'
import { DatabaseErrorScreen } from '@/features/navigation/DatabaseErrorScreen'
import { AppContent } from './AppContent'
import { SettingsContext } from './useSettings'
import { useStartup } from './useStartup'

export function RootLayout(): ReactNode {
  const { state, retryStartup } = useStartup()
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isLoading = state.status === 'loading' || !(areFontsLoaded || fontError)

  useEffect(() => {
    if (!isLoading) hideSplashScreen()
  }, [isLoading])

  if (isLoading) return null
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {state.status === 'failed' ? (
          <ThemeProvider appearance="system">
            <DatabaseErrorScreen error={state.error} onRetry={retryStartup} />
          </ThemeProvider>
        ) : (
          <ThemeProvider appearance={state.settings.appearance}>
            <SettingsContext value={state.settings}>
              <AppContent />
            </SettingsContext>
          </ThemeProvider>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
