import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage'
import { CloudDriveError, type CloudDrive, type DriveFile, type DriveProvider } from './CloudDrive'

/** The app's directory in iCloud Drive, which the Files app shows. */
const SCOPE = CloudStorageScope.Documents

/** iCloud lists a file that is not downloaded as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/

function getPlaceholderName(fileName: string): string {
  return `.${fileName}.icloud`
}

function hasErrorCode(error: unknown, code: CloudStorageErrorCode): boolean {
  return error instanceof CloudStorageError && error.code === code
}

async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation()
  } catch (error) {
    if (error instanceof CloudDriveError) throw error
    // The container is missing if the user is signed out or turned iCloud Drive off for the app.
    const isRefused = hasErrorCode(error, CloudStorageErrorCode.DIRECTORY_NOT_FOUND)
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

async function readFile(fileName: string): Promise<string> {
  const placeholderName = getPlaceholderName(fileName)
  if (await CloudStorage.exists(placeholderName, SCOPE)) {
    await CloudStorage.triggerSync(placeholderName, SCOPE)
    throw new CloudDriveError('notDownloaded')
  }
  return CloudStorage.readFile(fileName, SCOPE)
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
