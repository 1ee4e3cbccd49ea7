import { useLocalSearchParams } from 'expo-router'
import { useCallback } from 'react'
import { findLiveTable } from '@/db/tableRepository'
import type { TableRecord } from '@/domain/table'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'

/** Returns the route's table: undefined while it loads, and null if it is missing or deleted. */
export function useRouteTable(): TableRecord | null | undefined {
  const { tableId } = useLocalSearchParams<{ tableId: string }>()
  const query = useCallback(({ database }: Services) => findLiveTable(database, tableId), [tableId])
  return useLiveQuery(query, { changeTypes: ['table'] })
}
