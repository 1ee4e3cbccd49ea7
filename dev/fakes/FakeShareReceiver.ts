import type { ShareListener, ShareReceiver } from '@/platform/share/ShareReceiver'

export class FakeShareReceiver implements ShareReceiver {
  private listener: ShareListener | null = null
  private launchText: string | null = null

  subscribe(listener: ShareListener): () => void {
    this.listener = listener
    if (this.launchText !== null) listener(this.launchText)
    this.launchText = null
    return () => {
      this.listener = null
    }
  }

  /** Delivers `text`. Before the app subscribes, it becomes the share that launches the app. */
  shareText(text: string): void {
    if (this.listener) this.listener(text)
    else this.launchText = text
  }
}
