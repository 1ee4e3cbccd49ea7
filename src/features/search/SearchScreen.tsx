import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomInset } from '@/components/ui/BottomInset'
import { EmptyState } from '@/components/ui/EmptyState'
import { ReadableColumn, Screen } from '@/components/ui/Screen'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { SearchField } from './SearchField'
import { SearchResultList } from './SearchResultList'
import { useSearch } from './useSearch'

function SearchEmptyState({ state }: { state: 'prompt' | 'noMatches' }): ReactNode {
  const { t } = useTranslation()
  const title = t(`search.${state}.title`)
  useAnnouncement(state === 'noMatches' ? title : undefined)
  return <EmptyState illustration="search" title={title} message={t(`search.${state}.message`)} />
}

export function SearchScreen(): ReactNode {
  const { query, setQuery, results, matchCounts, loadMoreMatches } = useSearch()
  return (
    <Screen>
      <ReadableColumn className="flex-1">
        <SearchField query={query} onChangeQuery={setQuery} />
        {results && results.groups.length > 0 ? (
          <SearchResultList
            results={results}
            matchCounts={matchCounts}
            onEndReached={loadMoreMatches}
          />
        ) : (
          <SearchEmptyState state={results?.foldedQuery ? 'noMatches' : 'prompt'} />
        )}
      </ReadableColumn>
      <BottomInset />
    </Screen>
  )
}
