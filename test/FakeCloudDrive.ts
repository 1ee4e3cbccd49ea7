import { CloudDriveError, type CloudDrive, type DriveFile } from '@/platform/cloudDrive/CloudDrive'

type FakeDriveMode = 'online' | 'offline' | 'refuse'

type DriveOperation = keyof CloudDrive

interface StoredFile {
  text: string
  version: string
}

/** An in-memory drive, in which a file's id is its name. Several devices can share one instance. */
export class FakeCloudDrive implements CloudDrive {
  mode: FakeDriveMode = 'online'
  delayMs = 0
  /** Runs before each operation, so that a test can act, or throw, in the middle of a sync. */
  beforeOperation: ((operation: DriveOperation) => Promise<void> | void) | null = null
  /** The files that are listed but not downloaded. */
  readonly placeholderNames = new Set<string>()
  readonly operations: DriveOperation[] = []

  private readonly files = new Map<string, StoredFile>()
  private versionCount = 0
  private concurrentText: string | null = null

  async listFiles(): Promise<DriveFile[]> {
    await this.startOperation('listFiles')
    return Array.from(this.files, ([id, { version }]) => ({
      id,
      version: this.placeholderNames.has(id) ? null : version,
    }))
  }

  async readFile(fileId: string): Promise<string> {
    await this.startOperation('readFile')
    if (this.placeholderNames.has(fileId)) throw new CloudDriveError('notDownloaded')
    return this.getText(fileId)
  }

  async writeFile(fileName: string, text: string, fileId = fileName): Promise<DriveFile> {
    await this.startOperation('writeFile')
    const file = this.setText(fileId, text)
    if (this.concurrentText !== null) this.setText(fileId, this.concurrentText)
    this.concurrentText = null
    return file
  }

  async removeFile(fileId: string): Promise<void> {
    await this.startOperation('removeFile')
    this.files.delete(fileId)
  }

  /** Lets the next write succeed and then replaces it with `text`, as a concurrent write would. */
  replaceNextWrite(text: string): void {
    this.concurrentText = text
  }

  getFileNames(): string[] {
    return Array.from(this.files.keys())
  }

  getText(fileName: string): string {
    const file = this.files.get(fileName)
    if (!file) throw new CloudDriveError('unreachable')
    return file.text
  }

  /** Stores a file as another device or app would, whatever the mode. */
  setText(fileName: string, text: string): DriveFile {
    const version = String(++this.versionCount)
    this.files.set(fileName, { text, version })
    return { id: fileName, version }
  }

  removeAllFiles(): void {
    this.files.clear()
  }

  private async startOperation(operation: DriveOperation): Promise<void> {
    this.operations.push(operation)
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs))
    await this.beforeOperation?.(operation)
    if (this.mode === 'offline') throw new CloudDriveError('unreachable')
    if (this.mode === 'refuse') throw new CloudDriveError('refused')
  }
}
