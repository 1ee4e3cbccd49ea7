export interface NetworkMonitor {
  /** Resolves with false only if the device is known to have no connection. */
  isConnected(): Promise<boolean>
  /** Calls `listener` whenever a connection is reported. Returns the function that unsubscribes. */
  subscribeToConnection(listener: () => void): () => void
}
