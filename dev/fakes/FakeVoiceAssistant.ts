import type { VoiceAssistant, VoiceRequest, VoiceTable } from '@/platform/voice/VoiceAssistant'

export class FakeVoiceAssistant implements VoiceAssistant {
  publishedTables: VoiceTable[] = []
  private pendingRequests: VoiceRequest[] = []
  private readonly listeners = new Set<() => void>()

  async publishTables(tables: VoiceTable[]): Promise<void> {
    this.publishedTables = tables
  }

  async getPendingRequests(): Promise<VoiceRequest[]> {
    return [...this.pendingRequests]
  }

  async removeRequest(requestId: string): Promise<void> {
    this.pendingRequests = this.pendingRequests.filter((request) => request.id !== requestId)
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => {
      this.listeners.delete(listener)
    }
  }

  queueRequest(request: VoiceRequest): void {
    this.pendingRequests.push(request)
    this.listeners.forEach((listener) => listener())
  }
}
