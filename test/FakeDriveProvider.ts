import {
  CloudDriveError,
  type CloudDrive,
  type DriveProvider,
} from '@/platform/cloudDrive/CloudDrive'
import { FakeCloudDrive } from './FakeCloudDrive'

const DIRECTORY_URI =
  'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FRetick/'

export class FakeDriveProvider implements DriveProvider {
  kind: DriveProvider['kind'] = 'iCloud'
  readonly drive: FakeCloudDrive

  constructor(drive = new FakeCloudDrive()) {
    this.drive = drive
  }

  async requestAccess(): Promise<string | null> {
    if (this.drive.mode === 'refuse') throw new CloudDriveError('refused')
    return this.kind === 'directory' ? DIRECTORY_URI : null
  }

  openDrive(): CloudDrive {
    return this.drive
  }
}
