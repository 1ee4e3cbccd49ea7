/** What the assistant needs to know about a table to reply while the app is closed. */
export interface VoiceTable {
  id: string
  name: string
  /** Tells tables with the same name apart when the assistant asks which is meant. */
  subtitle: string
  remainingRowCount: number
  isDefault: boolean
}

/** A request to which the assistant has already replied "Added". */
export interface VoiceRequest {
  id: string
  tableId: string
  tableName: string
  text: string
}

/**
 * An assistant that replies without the app and queues its requests. Delivery is at least once: a
 * request stays pending until `removeRequest` succeeds.
 */
export interface VoiceAssistant {
  publishTables(tables: VoiceTable[]): Promise<void>
  /** Returns the queue, oldest first. */
  getPendingRequests(): Promise<VoiceRequest[]>
  removeRequest(requestId: string): Promise<void>
  /** Calls `listener` when a request is queued. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void
}
