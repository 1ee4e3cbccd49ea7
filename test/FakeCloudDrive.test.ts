import { testCloudDriveContract } from './cloudDrive/cloudDriveContract'
import { FakeDriveProvider } from './FakeDriveProvider'

testCloudDriveContract(() => {
  const provider = new FakeDriveProvider()
  const { drive } = provider
  return {
    provider,
    storeRemoteFile: (fileName, text) => drive.setText(fileName, text),
    replaceNextWrite: (text) => drive.replaceNextWrite(text),
    revokeAccess: () => (drive.mode = 'refuse'),
    failTransfers: () => (drive.mode = 'offline'),
  }
})
