export interface DriveFile {
  /** Addresses the file. It ends with the file's name, except on drives that have opaque ids. */
  id: string
  /** Changes whenever the content changes. Null if the drive cannot tell. */
  version: string | null
}

/** One directory of the user's own drive. Every method rejects with a `CloudDriveError`. */
export interface CloudDrive {
  /** Includes the files that are not downloaded yet. */
  listFiles(): Promise<DriveFile[]>
  readFile(fileId: string): Promise<string>
  /**
   * Replaces the file `fileId`, or creates `fileName` if `fileId` is omitted. The result can have
   * a new id. Its version is that of `text`, never that of a concurrent write.
   */
  writeFile(fileName: string, text: string, fileId?: string): Promise<DriveFile>
  /** Does nothing if the file is already gone. */
  removeFile(fileId: string): Promise<void>
}

export interface DriveProvider {
  /** Whether the drive is the iCloud account's, or a directory that the user picks. */
  readonly kind: 'iCloud' | 'directory'
  /**
   * Checks the account, or shows the directory picker at `currentDirectoryUri`. Resolves with the
   * argument for `openDrive`. Rejects with the code `refused` if there is no access, and with a
   * `PickerCanceledError` if the user closes the picker.
   */
  requestAccess(currentDirectoryUri: string | null): Promise<string | null>
  openDrive(directoryUri: string | null): CloudDrive
}

/**
 * - `refused`: the user is signed out, or the app has no permission.
 * - `notDownloaded`: the file exists and its download has started.
 * - `unreachable`: any other failure. A retry can succeed.
 */
export type CloudDriveErrorCode = 'refused' | 'notDownloaded' | 'unreachable'

export class CloudDriveError extends Error {
  override readonly name = 'CloudDriveError'
  readonly code: CloudDriveErrorCode

  constructor(code: CloudDriveErrorCode, cause?: unknown) {
    super(`Cloud drive operation failed with code "${code}"`, { cause })
    this.code = code
  }
}

export class PickerCanceledError extends Error {
  override readonly name = 'PickerCanceledError'
}
