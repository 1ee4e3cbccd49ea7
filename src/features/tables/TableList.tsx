import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { TableSummary } from '@/db/tableSummaryRepository'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { playLightHaptic } from '@/platform/haptics'
import { NEW_TABLE_BUTTON_OFFSET, NewTableButton } from './NewTableButton'
import { SearchButton } from './SearchButton'
import { useShowTableActions } from './TableActionsProvider'
import { TableCard } from './TableCard'

interface TableListProps {
  summaries: TableSummary[]
  selectedTableId?: string
}

export function TableList({ summaries, selectedTableId }: TableListProps): ReactNode {
  const openTable = useOpenTable()
  const showTableActions = useShowTableActions()

  function handleLongPress({ table }: TableSummary): void {
    playLightHaptic()
    showTableActions(table)
  }

  return (
    <View className="flex-1">
      <SearchButton />
      <FlashList
        data={summaries}
        keyExtractor={({ table }) => table.id}
        keyboardShouldPersistTaps="handled"
        // The default would keep a restored first table scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: NEW_TABLE_BUTTON_OFFSET }}
        renderItem={({ item: summary }) => (
          <TableCard
            summary={summary}
            isSelected={summary.table.id === selectedTableId}
            onPress={() => openTable(summary.table.id)}
            onLongPress={() => handleLongPress(summary)}
          />
        )}
      />
      <NewTableButton />
    </View>
  )
}
