import { useIsFocused } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showSnackbar } from '@/components/ui/snackbarStore'
import { useServices } from '@/features/app/services'
import { useCommand } from '@/features/app/useCommand'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { useOpenTable } from '@/features/navigation/useOpenTable'
import { restoreHistoryEntries, restoreTable } from './historyCommands'
import { listHistoryItems, type HistoryItem } from './historyQueries'

interface HistoryItems {
  /** Undefined while they load. */
  items: HistoryItem[] | undefined
  restoreItem: (item: HistoryItem) => void
}

export function useHistoryItems(): HistoryItems {
  const { t } = useTranslation()
  const services = useServices()
  const openTable = useOpenTable()
  const { runTask } = useCommand()
  const loadedItems = useLiveQuery(listHistoryItems, {
    changeTypes: ['history', 'table'],
    isEnabled: useIsFocused(),
  })

  // A restored table without a stored entry stays listed. Otherwise the next item would move up and
  // receive the second tap of a double tap.
  const [retainedItems, setRetainedItems] = useState<HistoryItem[]>([])
  const items = useMemo(
    () =>
      loadedItems
        ?.filter((item) => !retainedItems.some(({ id }) => id === item.id))
        .concat(retainedItems),
    [loadedItems, retainedItems],
  )

  async function restoreItem(item: HistoryItem): Promise<void> {
    if (item.isStored) {
      await restoreHistoryEntries(services, [item.id])
    } else {
      await restoreTable(services, item.tableId)
      const restoredAt = services.clock.getTime().timestamp
      setRetainedItems((previousItems) => [...previousItems, { ...item, restoredAt }])
    }
    const messageKey = item.kind === 'deleteTable' ? 'restoredTable' : 'restoredInTable'
    showSnackbar({
      message: t(`history.${messageKey}`, { name: item.table.name }),
      action: { label: t('history.open'), onPress: () => openTable(item.tableId) },
    })
  }

  return { items, restoreItem: (item) => runTask(() => restoreItem(item)) }
}
