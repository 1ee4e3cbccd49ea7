import { isUtf8 } from 'node:buffer'

interface StoredFile {
  /** Null for a file that is listed under its own name but is not downloaded. */
  bytes: Buffer | null
  mtimeMs: number
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code })
}

/**
 * The native module of react-native-cloud-storage for one directory, with the results and error
 * codes of its CloudStorageCloudKit.swift.
 */
export class MockCloudKitModule {
  isSignedIn = true
  canTransfer = true
  concurrentText: string | null = null
  downloadRequests: string[] = []
  /** The files outside the container, by path. */
  localFiles = new Map<string, Buffer>()

  private hasDirectory = false
  private files = new Map<string, StoredFile>()
  private currentTimeMs = 0

  reset(): void {
    Object.assign(this, new MockCloudKitModule())
  }

  storeFile(path: string, content: string | Buffer | null): void {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content
    this.files.set(path, { bytes, mtimeMs: ++this.currentTimeMs })
  }

  async isCloudAvailable(): Promise<boolean> {
    return this.isSignedIn
  }

  async createDirectory(): Promise<void> {
    this.requireContainer()
    this.hasDirectory = true
  }

  async listFiles(): Promise<string[]> {
    this.requireContainer()
    if (!this.hasDirectory) throw createNativeError('ERR_READ_ERROR')
    return Array.from(this.files.keys())
  }

  async fileExists(path: string): Promise<boolean> {
    this.requireContainer()
    return this.files.has(path)
  }

  async statFile(path: string): Promise<object> {
    const { bytes, mtimeMs } = this.requireFile(path, 'ERR_FILE_NOT_FOUND')
    const size = bytes?.length ?? 0
    return { size, birthtimeMs: 0, mtimeMs, isDirectory: false, isFile: true }
  }

  async readFile(path: string): Promise<string> {
    const { bytes } = this.requireFile(path, 'ERR_FILE_NOT_FOUND')
    if (!bytes || !this.canTransfer || !isUtf8(bytes)) throw createNativeError('ERR_READ_ERROR')
    return bytes.toString()
  }

  async downloadFile(path: string, localPath: string): Promise<void> {
    const { bytes } = this.requireFile(path, 'ERR_FILE_NOT_FOUND')
    if (this.localFiles.has(localPath)) throw createNativeError('ERR_FILE_EXISTS')
    if (!bytes || !this.canTransfer) throw createNativeError('ERR_WRITE_ERROR')
    this.localFiles.set(localPath, bytes)
  }

  async createFile(path: string, text: string): Promise<void> {
    this.requireContainer()
    if (!this.hasDirectory || !this.canTransfer) throw createNativeError('ERR_WRITE_ERROR')
    this.storeFile(path, this.concurrentText ?? text)
    this.concurrentText = null
  }

  async deleteFile(path: string): Promise<void> {
    this.requireFile(path, 'ERR_DELETE_ERROR')
    this.files.delete(path)
  }

  async triggerSync(path: string): Promise<void> {
    this.requireFile(path, 'ERR_FILE_NOT_DOWNLOADABLE')
    this.downloadRequests.push(path)
  }

  private requireContainer(): void {
    if (!this.isSignedIn) throw createNativeError('ERR_DIRECTORY_NOT_FOUND')
  }

  private requireFile(path: string, errorCode: string): StoredFile {
    this.requireContainer()
    const file = this.files.get(path)
    if (!file) throw createNativeError(errorCode)
    return file
  }
}
