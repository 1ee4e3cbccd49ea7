import { startTransition, useEffect, useState } from 'react'
import type { Progress } from '@/domain/table'
import { useGrid } from '../state/useGrid'

/** Updates in a transition, so that a tapped row is drawn without waiting for the counts. */
export function useProgress(): Progress {
  const { store } = useGrid()
  const [checkedCount, setCheckedCount] = useState(store.getState().view.checkedCount)
  const [totalCount, setTotalCount] = useState(store.getState().view.totalCount)

  useEffect(() => {
    function updateCounts(): void {
      const { view } = store.getState()
      setCheckedCount(view.checkedCount)
      setTotalCount(view.totalCount)
    }
    updateCounts()
    return store.subscribe(() => startTransition(updateCounts))
  }, [store])

  return { checkedCount, totalCount }
}
