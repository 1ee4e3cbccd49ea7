import { Directory, File, FileMode, type FileHandle } from 'expo-file-system'
import {
  CloudDriveError,
  PickerCanceledError,
  type CloudDrive,
  type DriveFile,
  type DriveProvider,
} from './CloudDrive'

const JSON_MIME_TYPE = 'application/json'

/** The types that document providers report for a `.json` file. */
const LISTED_MIME_TYPES = [JSON_MIME_TYPE, 'application/octet-stream', 'text/plain']

/** The user's directory can hold anything. A larger file would not fit in memory as text. */
const MAX_FILE_BYTE_COUNT = 50_000_000

function describeFile(file: File): DriveFile {
  // A provider that has no modification times reports 0.
  const { lastModified } = file
  return { id: file.uri, version: lastModified ? `${lastModified}:${file.size}` : null }
}

function canBeSyncFile(file: File): boolean {
  return LISTED_MIME_TYPES.includes(file.type) && file.size <= MAX_FILE_BYTE_COUNT
}

/** Unlike a timer, an idle callback also fires while the app is in the background. */
function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()))
}

async function listFiles(directory: Directory): Promise<DriveFile[]> {
  const files: DriveFile[] = []
  for (const entry of directory.list()) {
    // Each property of `entry` is a synchronous query to the provider's process.
    await waitUntilIdle()
    if (entry instanceof File && canBeSyncFile(entry)) files.push(describeFile(entry))
  }
  return files
}

/** Returns null unless `file` holds `text`. Reading after `describeFile` proves the version. */
async function verifyFile(file: File, text: string): Promise<DriveFile | null> {
  const driveFile = describeFile(file)
  return (await file.text()) === text ? driveFile : null
}

/**
 * Returns null if the provider rejects or ignores truncation. `File.write` is no alternative: its
 * mode "w" can leave the end of longer content in place.
 */
async function overwriteFile(file: File, text: string): Promise<DriveFile | null> {
  let handle: FileHandle
  try {
    handle = file.open(FileMode.Truncate)
  } catch {
    return null
  }
  try {
    await handle.writeBytes(new TextEncoder().encode(text))
  } finally {
    handle.close()
  }
  return verifyFile(file, text)
}

async function createFile(directory: Directory, name: string, text: string): Promise<DriveFile> {
  const file = directory.createFile(name, JSON_MIME_TYPE)
  try {
    await file.write(text)
  } catch (error) {
    // On a full drive, each retry would otherwise leave one more empty file.
    removeFile(file)
    throw error
  }
  return (await verifyFile(file, text)) ?? { id: file.uri, version: null }
}

function removeFile(file: File): void {
  if (file.exists) file.delete()
}

/** Opens a Storage Access Framework directory. A file's id is its document URI. */
function openDrive(directoryUri: string | null): CloudDrive {
  async function accessDirectory<Result>(
    operation: (directory: Directory) => Promise<Result> | Result,
  ): Promise<Result> {
    const directory = directoryUri === null ? null : new Directory(directoryUri)
    // A directory whose permission was revoked does not throw: it lists no files.
    if (!directory?.exists) throw new CloudDriveError('refused')
    try {
      return await operation(directory)
    } catch (error) {
      throw new CloudDriveError('unreachable', error)
    }
  }

  return {
    listFiles: () => accessDirectory(listFiles),
    readFile: (fileId) => accessDirectory(() => new File(fileId).text()),
    writeFile: (fileName, text, fileId) =>
      accessDirectory(async (directory) => {
        if (fileId === undefined) return createFile(directory, fileName, text)
        const file = new File(fileId)
        const overwrittenFile = await overwriteFile(file, text)
        if (overwrittenFile) return overwrittenFile
        const replacementFile = await createFile(directory, fileName, text)
        removeFile(file)
        return replacementFile
      }),
    removeFile: (fileId) => accessDirectory(() => removeFile(new File(fileId))),
  }
}

/** Reads the message, because `error.code` derives from a class name that R8 obfuscates. */
function isPickerCanceled(error: unknown): boolean {
  return error instanceof Error && error.message.includes('cancelled by the user')
}

export const nativeDriveProvider: DriveProvider = {
  kind: 'directory',
  async requestAccess(currentDirectoryUri) {
    try {
      const directory = await Directory.pickDirectoryAsync(currentDirectoryUri ?? undefined)
      return directory.uri
    } catch (error) {
      throw isPickerCanceled(error)
        ? new PickerCanceledError()
        : new CloudDriveError('refused', error)
    }
  },
  openDrive,
}
