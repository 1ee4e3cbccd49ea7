/**
 * expo-file-system on one Storage Access Framework directory, as its SAFDocumentFile.kt and
 * FileSystemFileHandle.kt behave. Document ids are opaque, as those of cloud providers are.
 */
const TREE_URI = 'content://com.example.drive/tree/root'

interface StoredDocument {
  displayName: string
  mimeType: string
  bytes: Buffer
  lastModified: number
}

class MockDocumentProvider {
  hasPermission = true
  isPickerCanceled = false
  canTransfer = true
  hasModificationTimes = true
  truncation: 'supported' | 'rejected' | 'ignored' = 'supported'
  concurrentText: string | null = null
  documents = new Map<string, StoredDocument>()

  private sequenceNumber = 0

  reset(): void {
    Object.assign(this, new MockDocumentProvider())
  }

  createDocument(displayName: string, mimeType: string): string {
    const uri = `${TREE_URI}/document/doc%3D${++this.sequenceNumber}`
    this.documents.set(uri, { displayName, mimeType, bytes: Buffer.alloc(0), lastModified: 1 })
    return uri
  }

  storeDocument(displayName: string, text: string, mimeType = 'application/json'): void {
    const entry = Array.from(this.documents).find(([, item]) => item.displayName === displayName)
    this.setBytes(entry?.[0] ?? this.createDocument(displayName, mimeType), Buffer.from(text))
  }

  openDocument(uri: string): StoredDocument {
    const storedDocument = this.documents.get(uri)
    if (!this.hasPermission) throw new Error('java.lang.SecurityException')
    if (!storedDocument || !this.canTransfer) throw new Error('java.io.FileNotFoundException')
    return storedDocument
  }

  setBytes(uri: string, bytes: Buffer): void {
    Object.assign(this.openDocument(uri), { bytes, lastModified: ++this.sequenceNumber })
  }

  /** Writes from offset 0 and keeps any bytes beyond `bytes`, as the mode "w" does. */
  writeBytes(uri: string, bytes: Uint8Array): void {
    const trailingBytes = this.openDocument(uri).bytes.subarray(bytes.length)
    this.setBytes(uri, Buffer.concat([bytes, trailingBytes]))
    if (this.concurrentText !== null) this.setBytes(uri, Buffer.from(this.concurrentText))
    this.concurrentText = null
  }
}

export const documentProvider = new MockDocumentProvider()

export const FileMode = { Truncate: 'wt' }

export class File {
  readonly uri: string

  constructor(uri: string) {
    this.uri = uri
  }

  private get metadata(): StoredDocument | undefined {
    return documentProvider.hasPermission ? documentProvider.documents.get(this.uri) : undefined
  }

  get exists(): boolean {
    return this.metadata !== undefined
  }

  get size(): number {
    return this.metadata?.bytes.length ?? 0
  }

  get type(): string | null {
    return this.metadata?.mimeType ?? null
  }

  get lastModified(): number {
    return documentProvider.hasModificationTimes ? (this.metadata?.lastModified ?? 0) : 0
  }

  async text(): Promise<string> {
    return documentProvider.openDocument(this.uri).bytes.toString()
  }

  async write(text: string): Promise<void> {
    documentProvider.writeBytes(this.uri, Buffer.from(text))
  }

  open(mode: string): object {
    const { truncation } = documentProvider
    documentProvider.openDocument(this.uri)
    if (truncation === 'rejected') throw new Error(`Unsupported mode: ${mode}`)
    if (truncation === 'supported') documentProvider.setBytes(this.uri, Buffer.alloc(0))
    return {
      writeBytes: async (bytes: Uint8Array) => documentProvider.writeBytes(this.uri, bytes),
      close: jest.fn(),
    }
  }

  delete(): void {
    if (!this.exists) throw new Error(`Unable to delete file or directory: ${this.uri}`)
    documentProvider.documents.delete(this.uri)
  }
}

export class Directory {
  readonly uri: string

  constructor(uri: string) {
    this.uri = uri
  }

  static async pickDirectoryAsync(): Promise<Directory> {
    if (documentProvider.isPickerCanceled) {
      throw new Error('The file picker was cancelled by the user')
    }
    if (!documentProvider.hasPermission) throw new Error('java.lang.SecurityException')
    return new Directory(`${TREE_URI}/`)
  }

  get exists(): boolean {
    return documentProvider.hasPermission
  }

  list(): File[] {
    return this.exists ? Array.from(documentProvider.documents.keys(), (uri) => new File(uri)) : []
  }

  createFile(name: string, mimeType: string): File {
    if (!this.exists) throw new Error('Unable to create file or directory')
    return new File(documentProvider.createDocument(name, mimeType))
  }
}
