import { File, Paths } from 'expo-file-system'
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage'
import { CloudDriveError, type CloudDrive, type DriveFile, type DriveProvider } from './CloudDrive'

/** The app's directory in iCloud Drive, which the Files app shows. */
const SCOPE = CloudStorageScope.Documents

/** A file that is not downloaded is listed as `.NAME.icloud`, or as `NAME` without content. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/

async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation()
  } catch (error) {
    if (error instanceof CloudDriveError) throw error
    // The container is missing if the user is signed out or turned iCloud Drive off for the app.
    const isRefused =
      error instanceof CloudStorageError && error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND
    throw new CloudDriveError(isRefused ? 'refused' : 'unreachable', error)
  }
}

async function prepareDirectory(): Promise<void> {
  if (!(await CloudStorage.isCloudAvailable())) throw new CloudDriveError('refused')
  await CloudStorage.mkdir('/', SCOPE)
}

async function describeFile(fileName: string): Promise<DriveFile> {
  if (!(await CloudStorage.exists(fileName, SCOPE))) return { id: fileName, version: null }
  const { mtimeMs, size } = await CloudStorage.stat(fileName, SCOPE)
  return { id: fileName, version: `${mtimeMs}:${size}` }
}

async function listFiles(): Promise<DriveFile[]> {
  await prepareDirectory()
  const entryNames = await CloudStorage.readdir('/', SCOPE)
  const fileNames = entryNames
    .map((entryName) => entryName.replace(PLACEHOLDER_PATTERN, '$1'))
    .filter((fileName) => fileName.endsWith('.json'))
  return Promise.all(Array.from(new Set(fileNames), describeFile))
}

/** `CloudStorage.readFile` rejects invalid UTF-8, as in a file truncated inside a character. */
async function decodeLocalCopy(fileName: string): Promise<string> {
  const copy = new File(Paths.cache, 'drive-file-copy')
  if (copy.exists) copy.delete()
  await CloudStorage.downloadFile(fileName, decodeURI(copy.uri.replace('file://', '')), SCOPE)
  return new TextDecoder().decode(await copy.bytes())
}

async function readFile(fileName: string): Promise<string> {
  try {
    return await CloudStorage.readFile(fileName, SCOPE).catch(() => decodeLocalCopy(fileName))
  } catch (error) {
    const placeholderName = `.${fileName}.icloud`
    const hasPlaceholder = await CloudStorage.exists(placeholderName, SCOPE)
    // This rejects if the file does not exist in iCloud either.
    await CloudStorage.triggerSync(hasPlaceholder ? placeholderName : fileName, SCOPE)
    throw new CloudDriveError('notDownloaded', error)
  }
}

async function writeFile(fileName: string, text: string): Promise<DriveFile> {
  await CloudStorage.writeFile(fileName, text, SCOPE)
  const file = await describeFile(fileName)
  // iCloud can replace the file at any moment. Reading it last proves whose version this is.
  const isReplaced = (await readFile(fileName)) !== text
  return isReplaced ? { ...file, version: null } : file
}

async function removeFile(fileName: string): Promise<void> {
  if (await CloudStorage.exists(fileName, SCOPE)) await CloudStorage.unlink(fileName, SCOPE)
}

/** A file's id is its name. */
const iCloudDrive: CloudDrive = {
  listFiles: () => translateErrors(listFiles),
  readFile: (fileId) => translateErrors(() => readFile(fileId)),
  writeFile: (fileName, text, fileId = fileName) => translateErrors(() => writeFile(fileId, text)),
  removeFile: (fileId) => translateErrors(() => removeFile(fileId)),
}

export const nativeDriveProvider: DriveProvider = {
  kind: 'iCloud',
  async requestAccess() {
    await translateErrors(prepareDirectory)
    return null
  },
  openDrive: () => iCloudDrive,
}
