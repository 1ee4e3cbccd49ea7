import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { useTheme } from '@/design/ThemeProvider'

const FORM_ROUTES = [
  'new-table',
  'edit-table/[tableId]',
  'auto-reset/[tableId]',
  'import',
  'share',
  'add-row',
]

export function RootNavigator(): ReactNode {
  const { colors } = useTheme()
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // A native modal would cover sheets and the snackbar, so forms only animate like one.
        animation: FORM_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
      })}
    />
  )
}
