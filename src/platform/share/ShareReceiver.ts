export type ShareListener = (text: string) => void

/** Receives text that other apps send through the system share sheet. */
export interface ShareReceiver {
  /**
   * Calls `listener` once for each share, starting with the one that launched the app. `text` is
   * empty when a share contains none. Returns a function that unsubscribes.
   */
  subscribe(listener: ShareListener): () => void
}
