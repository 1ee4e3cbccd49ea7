import { create } from 'zustand'

interface ShareState {
  /** Too large for a route parameter. Empty when no share is pending. */
  text: string
  /** Distinguishes consecutive shares, so that each starts a new form. */
  sequenceNumber: number
}

export const useShareStore = create<ShareState>(() => ({ text: '', sequenceNumber: 0 }))

export function setSharedText(text: string): void {
  useShareStore.setState((state) => ({ text, sequenceNumber: state.sequenceNumber + 1 }))
}
