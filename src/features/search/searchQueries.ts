import { listMatchingRows } from '@/db/searchRepository'
import { listLiveTables } from '@/db/tableRepository'
import { getResetState, toRow } from '@/domain/resetState'
import type { Row } from '@/domain/row'
import { foldQuery } from '@/domain/search'
import type { TableRecord } from '@/domain/table'
import type { CommandContext } from '@/features/app/commandContext'

export const FIRST_PAGE_SIZE = 40

export interface SearchResults {
  foldedQuery: string
  groups: { table: TableRecord; rows: Row[] }[]
  hasMoreMatches: boolean
}

/** Returns the first `limit` rows whose category or item contains `query`, grouped by table. */
export async function searchRows(
  { database, clock }: CommandContext,
  query: string,
  limit: number,
): Promise<SearchResults> {
  const foldedQuery = foldQuery(query)
  if (foldedQuery === '') return { foldedQuery, groups: [], hasMoreMatches: false }

  const [tables, matches] = await Promise.all([
    listLiveTables(database),
    listMatchingRows(database, foldedQuery, limit + 1),
  ])
  const matchesByTableId = new Map<string, typeof matches>(tables.map((table) => [table.id, []]))
  for (const match of matches.slice(0, limit)) matchesByTableId.get(match.tableId)?.push(match)

  const { localTime } = clock.getTime()
  const groups = tables.flatMap((table) => {
    const tableMatches = matchesByTableId.get(table.id) ?? []
    if (tableMatches.length === 0) return []
    const resetState = getResetState(table, localTime)
    return { table, rows: tableMatches.map((match) => toRow(match, resetState)) }
  })
  return { foldedQuery, groups, hasMoreMatches: matches.length > limit }
}
