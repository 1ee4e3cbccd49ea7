import type { Progress } from '@/domain/table'
import { useGridState } from '../state/useGrid'

export function useProgress(): Progress {
  return useGridState(({ view: { checkedCount, totalCount } }) => ({ checkedCount, totalCount }))
}
