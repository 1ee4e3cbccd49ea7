import { createContext, use } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Grid } from './grid'
import type { GridState } from './gridState'

export const GridContext = createContext<Grid | null>(null)

export function useGrid(): Grid {
  const grid = use(GridContext)
  if (!grid) throw new Error('useGrid requires a GridContext provider')
  return grid
}

/** Renders the caller only when the result of `selector` changes by shallow comparison. */
export function useGridState<Selection>(selector: (state: GridState) => Selection): Selection {
  return useStore(useGrid().store, useShallow(selector))
}
