import { useIsFocused } from 'expo-router'
import { useCallback } from 'react'
import { listTableSummaries, type TableSummary } from '@/db/tableSummaryRepository'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { useLocalTime } from '@/features/app/useLocalTime'

/** Returns the live tables, or undefined while they load. A covered screen does not query. */
export function useTableSummaries(): TableSummary[] | undefined {
  const localTime = useLocalTime()
  const query = useCallback(
    ({ database }: Services) => listTableSummaries(database, localTime),
    [localTime],
  )
  return useLiveQuery(query, { changeTypes: ['table'], isEnabled: useIsFocused() })
}
