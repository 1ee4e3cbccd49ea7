import type { NetworkMonitor } from '@/platform/network/NetworkMonitor'

export class FakeNetworkMonitor implements NetworkMonitor {
  hasConnection = true
  private readonly listeners = new Set<() => void>()

  async isConnected(): Promise<boolean> {
    return this.hasConnection
  }

  subscribeToConnection(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  setConnected(hasConnection: boolean): void {
    this.hasConnection = hasConnection
    if (hasConnection) this.listeners.forEach((listener) => listener())
  }
}
