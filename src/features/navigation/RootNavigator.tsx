import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router'
import { useEffect, useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { closeOpenSheets } from '@/components/ui/sheetStore'
import { useIsWideLayout } from '@/design/layout'
import { useTheme } from '@/design/ThemeProvider'
import { TableActionsProvider } from '@/features/tables/TableActionsProvider'
import { Sidebar } from './Sidebar'

const FORM_ROUTES = [
  'new-table',
  'edit-table/[tableId]',
  'auto-reset/[tableId]',
  'import',
  'share',
  'add-row',
]

/**
 * The stack has the same position in the tree in both layouts, so rotating remounts no screen.
 * Each pane has its own safe area provider, which reports only the insets that overlap it.
 */
export function RootNavigator(): ReactNode {
  const { scheme, colors } = useTheme()
  const isWideLayout = useIsWideLayout()
  const isMotionReduced = useReducedMotion()
  const pathname = usePathname()

  // This background is also that of the native stack, which shows behind a transition on iOS.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  )

  // A link or a share can open a screen while a sheet of the previous screen would cover it.
  useEffect(() => closeOpenSheets, [pathname])

  function getAnimation(routeName: string): 'default' | 'fade' | 'none' | 'slide_from_bottom' {
    if (isWideLayout && routeName === 'table/[tableId]') return 'none'
    if (isMotionReduced) return 'fade'
    // A native modal would cover sheets and the snackbar, so forms only animate like one.
    return FORM_ROUTES.includes(routeName) ? 'slide_from_bottom' : 'default'
  }

  return (
    <TableActionsProvider>
      <View className="flex-1 flex-row">
        {isWideLayout && <Sidebar />}
        <SafeAreaProvider style={{ overflow: 'hidden' }}>
          <ThemeProvider value={navigationTheme}>
            <Stack
              screenOptions={({ route }) => ({
                headerShown: false,
                animation: getAnimation(route.name),
              })}
            />
          </ThemeProvider>
        </SafeAreaProvider>
      </View>
    </TableActionsProvider>
  )
}
