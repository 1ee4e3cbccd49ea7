import { NativeModules } from 'react-native'
import { testCloudDriveContract } from '../../../test/cloudDrive/cloudDriveContract'
import { MockCloudKitModule } from '../../../test/cloudDrive/MockCloudKitModule'
import type { DriveProvider } from './CloudDrive'

jest.mock('expo-file-system', () => ({
  Paths: { cache: '/App Data/Caches' },
  File: function File(directoryPath: string, name: string) {
    const path = `${directoryPath}/${name}`
    return {
      uri: encodeURI(`file://${path}`),
      exists: mockCloudKit.localFiles.has(path),
      delete: () => mockCloudKit.localFiles.delete(path),
      bytes: async () => mockCloudKit.localFiles.get(path),
    }
  },
}))

// The library looks its native module up when it is imported.
const mockCloudKit = new MockCloudKitModule()
NativeModules.CloudStorageCloudKit = mockCloudKit
const provider: DriveProvider = jest.requireActual('./nativeDriveProvider').nativeDriveProvider
const drive = provider.openDrive(null)

beforeEach(() => mockCloudKit.reset())

testCloudDriveContract(() => ({
  provider,
  storeRemoteFile: (fileName, text) => mockCloudKit.storeFile(fileName, text),
  replaceNextWrite: (text) => (mockCloudKit.concurrentText = text),
  revokeAccess: () => (mockCloudKit.isSignedIn = false),
  failTransfers: () => (mockCloudKit.canTransfer = false),
}))

test('a placeholder is listed under the name of its file', async () => {
  mockCloudKit.storeFile('.a.json.icloud', 'bplist00')

  expect(await drive.listFiles()).toEqual([{ id: 'a.json', version: null }])
})

test('a file that is not JSON is not listed', async () => {
  mockCloudKit.storeFile('holiday.mov', 'video')

  expect(await drive.listFiles()).toEqual([])
})

describe('a file that is truncated inside a multi-byte character', () => {
  beforeEach(() => mockCloudKit.storeFile('a.json', Buffer.from('{"item":"水筒').subarray(0, -1)))

  test('reads with a replacement character', async () => {
    expect(await drive.readFile('a.json')).toBe('{"item":"水\ufffd')
  })

  test('can be read a second time', async () => {
    await drive.readFile('a.json')

    expect(await drive.readFile('a.json')).toBe('{"item":"水\ufffd')
  })
})

describe.each([
  { entryName: '.a.json.icloud', text: 'bplist00' },
  { entryName: 'a.json', text: null },
])('a file that is not downloaded, listed as $entryName', ({ entryName, text }) => {
  beforeEach(() => mockCloudKit.storeFile(entryName, text))

  test('reading it rejects as notDownloaded', async () => {
    await expect(drive.readFile('a.json')).rejects.toMatchObject({ code: 'notDownloaded' })
  })

  test('reading it starts its download', async () => {
    await Promise.allSettled([drive.readFile('a.json')])

    expect(mockCloudKit.downloadRequests).toEqual([entryName])
  })
})
