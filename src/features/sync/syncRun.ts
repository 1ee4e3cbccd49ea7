import type { SyncFileRecord } from '@/db/syncRepository'
import type { CommandContext } from '@/features/app/commandContext'
import {
  CloudDriveError,
  type CloudDrive,
  type CloudDriveErrorCode,
} from '@/platform/cloudDrive/CloudDrive'

export type SyncErrorCode =
  CloudDriveErrorCode | 'offline' | 'newerVersion' | 'corruptFile' | 'localWriteFailed'

export interface SyncProgress {
  phase: 'pull' | 'push'
  completedCount: number
  totalCount: number
}

/** What the steps of one sync share. */
export interface SyncRun extends CommandContext {
  drive: CloudDrive
  onProgress?: (progress: SyncProgress) => void
}

/** A file with an `errorCode` was not merged, so its table must not be written or purged. */
export interface PulledFile extends SyncFileRecord {
  errorCode?: SyncErrorCode
}

/** Returns the code of an `error` that concerns one file. Rethrows one that ends the sync. */
export function getFileErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof CloudDriveError && error.code !== 'refused') return error.code
  throw error
}
