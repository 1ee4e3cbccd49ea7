import type { FileService, PickedFile, TextFile } from '@/platform/files/FileService'

/** Records what leaves the app, and answers the file picker with a prepared file. */
export class FakeFileService implements FileService {
  readonly sharedFiles: TextFile[] = []
  readonly copiedTexts: string[] = []
  readonly printedDocuments: string[] = []
  /** While set, every method rejects with this error. */
  failure: Error | null = null
  private pickedFile: PickedFile | null = null

  /** Sets the result of `pickFile`. Until then, the picker is canceled. */
  setPickedFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes }
  }

  async pickFile(): Promise<PickedFile | null> {
    this.throwIfFailing()
    return this.pickedFile
  }

  async shareFile(file: TextFile): Promise<void> {
    this.throwIfFailing()
    this.sharedFiles.push(file)
  }

  async copyText(text: string): Promise<void> {
    this.throwIfFailing()
    this.copiedTexts.push(text)
  }

  async printHtml(html: string): Promise<void> {
    this.throwIfFailing()
    this.printedDocuments.push(html)
  }

  private throwIfFailing(): void {
    if (this.failure) throw this.failure
  }
}
