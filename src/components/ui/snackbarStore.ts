import { create } from 'zustand'

export interface SnackbarContent {
  message: string
  action?: { label: string; onPress: () => void }
}

interface SnackbarState {
  content: SnackbarContent | null
  /** Distinguishes consecutive snackbars that have the same message. */
  sequenceNumber: number
  /** The total height of the visible controls that the snackbar stays above. */
  bottomOffset: number
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  content: null,
  sequenceNumber: 0,
  bottomOffset: 0,
}))

/** Replaces the visible snackbar, if any. */
export function showSnackbar(content: SnackbarContent): void {
  useSnackbarStore.setState((state) => ({ content, sequenceNumber: state.sequenceNumber + 1 }))
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ content: null })
}
