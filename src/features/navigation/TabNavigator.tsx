import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSnackbarOffset } from '@/components/ui/useSnackbarOffset'
import { useIsWideLayout } from '@/design/layout'
import { TAB_BAR_HEIGHT, TabBar } from './TabBar'
import { TABS } from './tabs'

/** In the wide layout the sidebar has the tab bar, so this navigator shows none. */
export function TabNavigator(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const isWideLayout = useIsWideLayout()
  useSnackbarOffset(isWideLayout ? 0 : TAB_BAR_HEIGHT)

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingBottom: isWideLayout ? bottom : 0 },
      }}
      tabBar={({ state }) =>
        !isWideLayout && <TabBar selectedRouteName={state.routes[state.index]?.name} />
      }
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  )
}
