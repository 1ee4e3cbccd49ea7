import { Stack, usePathname } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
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
  const { colors } = useTheme()
  const isWideLayout = useIsWideLayout()
  const isMotionReduced = useReducedMotion()
  const pathname = usePathname()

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
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
              animation: getAnimation(route.name),
            })}
          />
        </SafeAreaProvider>
      </View>
    </TableActionsProvider>
  )
}
