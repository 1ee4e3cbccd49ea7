import { NativeModules } from 'react-native'
import { testCloudDriveContract } from '../../../test/cloudDrive/cloudDriveContract'
import { MockCloudKitModule } from '../../../test/cloudDrive/MockCloudKitModule'
import type { DriveProvider } from './CloudDrive'

// The library looks its native module up when it is imported.
const cloudKit = new MockCloudKitModule()
NativeModules.CloudStorageCloudKit = cloudKit
const provider: DriveProvider = jest.requireActual('./nativeDriveProvider').nativeDriveProvider
const drive = provider.openDrive(null)

beforeEach(() => cloudKit.reset())

testCloudDriveContract(() => ({
  provider,
  storeRemoteFile: (fileName, text) => cloudKit.storeFile(fileName, text),
  replaceNextWrite: (text) => (cloudKit.concurrentText = text),
  revokeAccess: () => (cloudKit.isSignedIn = false),
  failTransfers: () => (cloudKit.canTransfer = false),
}))

test('a placeholder is listed under the name of its file', async () => {
  cloudKit.storeFile('.a.json.icloud', 'bplist00')

  expect(await drive.listFiles()).toEqual([{ id: 'a.json', version: null }])
})

test('a file that is not JSON is not listed', async () => {
  cloudKit.storeFile('holiday.mov', 'video')

  expect(await drive.listFiles()).toEqual([])
})

describe.each([
  { entryName: '.a.json.icloud', text: 'bplist00' },
  { entryName: 'a.json', text: null },
])('a file that is not downloaded, listed as $entryName', ({ entryName, text }) => {
  beforeEach(() => cloudKit.storeFile(entryName, text))

  test('reading it rejects as notDownloaded', async () => {
    await expect(drive.readFile('a.json')).rejects.toMatchObject({ code: 'notDownloaded' })
  })

  test('reading it starts its download', async () => {
    await Promise.allSettled([drive.readFile('a.json')])

    expect(cloudKit.downloadRequests).toEqual([entryName])
  })
})
