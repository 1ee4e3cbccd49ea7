import { useEffect, useRef, useState } from 'react'
import type { DataChange } from '@/db/database'
import { useServices, type Services } from './services'

type QueryState<Result> = { data?: Result } | { error: unknown }

interface LiveQueryOptions {
  /** The query runs again after a commit that changes one of these. */
  changeTypes: readonly DataChange['type'][]
  /** While false, the last result stays and nothing runs. Screens pass `useIsFocused()`. */
  isEnabled?: boolean
}

/**
 * Returns the latest result of `query`, or undefined until the first. `query` must keep its
 * identity between renders. A failure is thrown to the error boundary.
 */
export function useLiveQuery<Result>(
  query: (services: Services) => Promise<Result>,
  { changeTypes, isEnabled = true }: LiveQueryOptions,
): Result | undefined {
  const services = useServices()
  const [state, setState] = useState<QueryState<Result>>({})
  const latestRunRef = useRef<Promise<QueryState<Result>>>(null)
  const changeTypesKey = changeTypes.join()

  useEffect(() => {
    if (!isEnabled) return
    let isSubscribed = true
    let isRunning = false
    let isStale = false

    // Changes that arrive during a run cause one more run, however many they are.
    async function refreshResult(): Promise<void> {
      isStale = true
      if (isRunning) return
      isRunning = true
      // A query that is replaced while it waits for its predecessor never runs.
      await latestRunRef.current
      while (isStale && isSubscribed) {
        isStale = false
        latestRunRef.current = query(services).then(
          (data) => ({ data }),
          (error: unknown) => ({ error }),
        )
        const nextState = await latestRunRef.current
        if (isSubscribed) setState(nextState)
      }
      isRunning = false
    }

    void refreshResult()
    const watchedTypes = changeTypesKey.split(',')
    const unsubscribe = services.database.subscribe((changes) => {
      if (changes.some((change) => watchedTypes.includes(change.type))) void refreshResult()
    })
    return () => {
      isSubscribed = false
      unsubscribe()
    }
  }, [services, query, changeTypesKey, isEnabled])

  if ('error' in state) throw state.error
  return state.data
}
