import type { ReactNode } from 'react'
import { Screen } from '@/components/ui/Screen'
import { useIsWideLayout } from '@/design/layout'
import { TablesEmptyState } from './TablesEmptyState'
import { TablesPane } from './TablesPane'
import { useTableSummaries } from './useTableSummaries'

function NoSelectionPane(): ReactNode {
  const summaries = useTableSummaries()
  return (
    <Screen>
      {summaries && <TablesEmptyState reason={summaries.length === 0 ? 'empty' : 'noSelection'} />}
    </Screen>
  )
}

/** In the wide layout the sidebar lists the tables, so this route is the pane with no open table. */
export function TablesScreen(): ReactNode {
  return useIsWideLayout() ? <NoSelectionPane /> : <TablesPane />
}
