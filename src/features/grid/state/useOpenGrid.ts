import { useEffect, useEffectEvent, useState } from 'react'
import { useServices } from '@/features/app/services'
import { createGrid, updateGrid, type Grid } from './grid'
import { watchTableContent } from './watchTableContent'

/**
 * Returns the table's grid, undefined while it loads, or null if the table is gone. `onOpen` runs
 * before a new grid's first render.
 */
export function useOpenGrid(
  tableId: string,
  onOpen: (grid: Grid) => void,
): Grid | null | undefined {
  const services = useServices()
  const [state, setState] = useState<{ grid?: Grid | null } | { error: unknown }>({})
  const handleOpen = useEffectEvent(onOpen)

  useEffect(() => {
    let grid: Grid | null = null
    return watchTableContent(services, tableId, {
      onContent: (storedContent) => {
        if (grid && storedContent) return updateGrid(grid, { storedContent })
        grid = storedContent && createGrid(services, storedContent)
        if (grid) handleOpen(grid)
        setState({ grid })
      },
      onError: (error) => setState({ error }),
    })
  }, [services, tableId])

  if ('error' in state) throw state.error
  return state.grid
}
