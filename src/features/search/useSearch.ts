import { useIsFocused } from 'expo-router'
import { useCallback, useState } from 'react'
import { countMatchingRows } from '@/db/searchRepository'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { FIRST_PAGE_SIZE, searchRows, type SearchResults } from './searchQueries'

export type MatchCounts = Map<string, number>

interface Search {
  query: string
  setQuery: (query: string) => void
  /** The previous query's results stay until the next arrive. */
  results: SearchResults | undefined
  /** The total for each table id, or undefined while it is being counted. */
  matchCounts: MatchCounts | undefined
  loadMoreMatches: () => void
}

/** Counting scans every row, so it starts after the first page, and only if that is incomplete. */
function useMatchCounts(
  results: SearchResults | undefined,
  isFocused: boolean,
): MatchCounts | undefined {
  const { foldedQuery = '', groups = [], hasMoreMatches = false } = results ?? {}
  const queryCounts = useCallback(
    async ({ database }: Services) => ({
      foldedQuery,
      counts: await countMatchingRows(database, foldedQuery),
    }),
    [foldedQuery],
  )
  const totals = useLiveQuery(queryCounts, {
    changeTypes: ['table'],
    isEnabled: isFocused && hasMoreMatches,
  })

  if (!hasMoreMatches) return new Map(groups.map(({ table, rows }) => [table.id, rows.length]))
  return totals?.foldedQuery === foldedQuery ? totals.counts : undefined
}

export function useSearch(): Search {
  const isFocused = useIsFocused()
  const [{ query, limit }, setRequest] = useState({ query: '', limit: FIRST_PAGE_SIZE })
  const queryResults = useCallback(
    (services: Services) => searchRows(services, query, limit),
    [query, limit],
  )
  const results = useLiveQuery(queryResults, { changeTypes: ['table'], isEnabled: isFocused })

  return {
    query,
    setQuery: (nextQuery) => setRequest({ query: nextQuery, limit: FIRST_PAGE_SIZE }),
    results,
    matchCounts: useMatchCounts(results, isFocused),
    // Each load reads from the first match again. Doubling keeps the total work linear.
    loadMoreMatches: () => {
      if (results?.hasMoreMatches) setRequest((request) => ({ ...request, limit: limit * 2 }))
    },
  }
}
