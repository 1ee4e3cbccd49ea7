import { useGlobalSearchParams, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useSidebarWidth } from '@/design/layout'
import { TablesPane } from '@/features/tables/TablesPane'
import { TabBar } from './TabBar'
import type { Tab } from './tabs'

/** The tab of each screen that does not belong to Tables, by the first segment of its path. */
const TAB_ROUTE_NAMES = new Map<string, Tab['routeName']>([
  ['templates', 'templates'],
  ['template', 'templates'],
  ['history', 'history'],
  ['settings', 'settings'],
  ['default-table', 'settings'],
  ['help', 'settings'],
  ['import', 'settings'],
])

export function Sidebar(): ReactNode {
  const width = useSidebarWidth()
  const { tableId } = useGlobalSearchParams<{ tableId?: string }>()
  const [, firstSegment = ''] = usePathname().split('/')
  return (
    <View className="border-r border-border" style={{ width }}>
      <SafeAreaProvider>
        <TablesPane selectedTableId={tableId} />
        <TabBar selectedRouteName={TAB_ROUTE_NAMES.get(firstSegment) ?? 'index'} />
      </SafeAreaProvider>
    </View>
  )
}
