import { testCloudDriveContract } from '../../../test/cloudDrive/cloudDriveContract'
import { documentProvider } from '../../../test/cloudDrive/mockExpoFileSystem'
import { PickerCanceledError, type CloudDrive } from './CloudDrive'
import { nativeDriveProvider } from './nativeDriveProvider'

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/cloudDrive/mockExpoFileSystem'),
)

// React Native defines this global, and its Jest preset does not.
Object.assign(globalThis, { requestIdleCallback: setImmediate })

let drive: CloudDrive

beforeEach(async () => {
  documentProvider.reset()
  drive = nativeDriveProvider.openDrive(await nativeDriveProvider.requestAccess(null))
})

describe.each(['supported', 'rejected', 'ignored'] as const)('truncation is %s', (truncation) => {
  testCloudDriveContract(() => {
    documentProvider.truncation = truncation
    return {
      provider: nativeDriveProvider,
      storeRemoteFile: (fileName, text) => documentProvider.storeDocument(fileName, text),
      replaceNextWrite: (text) => (documentProvider.concurrentText = text),
      revokeAccess: () => (documentProvider.hasPermission = false),
      failTransfers: () => (documentProvider.canTransfer = false),
    }
  })
})

test('closing the picker is not a refusal', async () => {
  documentProvider.isPickerCanceled = true

  await expect(nativeDriveProvider.requestAccess(null)).rejects.toThrow(PickerCanceledError)
})

test('a video in the directory is not listed', async () => {
  documentProvider.storeDocument('holiday.mp4', 'video', 'video/mp4')

  expect(await drive.listFiles()).toEqual([])
})

test('a file over 50 MB is not listed', async () => {
  documentProvider.storeDocument('archive.json', ' '.repeat(50_000_001))

  expect(await drive.listFiles()).toEqual([])
})

test('a file has no version if the provider has no modification times', async () => {
  documentProvider.hasModificationTimes = false
  await drive.writeFile('a.json', 'text')

  expect(await drive.listFiles()).toEqual([{ id: expect.any(String), version: null }])
})

test('a failed write of a new file leaves no empty file', async () => {
  documentProvider.canTransfer = false

  await Promise.allSettled([drive.writeFile('a.json', 'text')])

  expect(await drive.listFiles()).toEqual([])
})

test('a failed write of an existing file keeps that file', async () => {
  const file = await drive.writeFile('a.json', 'old')
  documentProvider.canTransfer = false

  await Promise.allSettled([drive.writeFile('a.json', 'new', file.id)])

  expect(await drive.listFiles()).toEqual([file])
})
