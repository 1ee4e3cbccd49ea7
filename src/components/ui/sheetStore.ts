import { create } from 'zustand'

/** Holds one close handler for each open sheet. */
const useSheetStore = create<{ closeHandlers: (() => void)[] }>(() => ({ closeHandlers: [] }))

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(closeHandler: () => void): () => void {
  useSheetStore.setState((state) => ({ closeHandlers: [...state.closeHandlers, closeHandler] }))
  return () =>
    useSheetStore.setState((state) => ({
      closeHandlers: state.closeHandlers.filter((handler) => handler !== closeHandler),
    }))
}

export function closeOpenSheets(): void {
  for (const closeSheet of useSheetStore.getState().closeHandlers) closeSheet()
}

export function useIsSheetOpen(): boolean {
  return useSheetStore((state) => state.closeHandlers.length > 0)
}
