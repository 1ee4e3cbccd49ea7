import { removeCorruptSyncFilesBefore } from '@/db/corruptSyncFileRepository'
import { readSettings, saveSettings } from '@/db/settingsRepository'
import { getPurgeThreshold } from '@/domain/purge'
import { runCommand } from '@/features/app/commandContext'
import { updateSettings } from '@/features/app/updateSettings'
import { purgeExpiredRecords } from '@/features/history/purgeExpiredRecords'
import { refreshTables } from '@/features/reset/refreshTables'
import type { WidgetContext } from '@/features/widgets/widgetContext'
import {
  CloudDriveError,
  PickerCanceledError,
  type CloudDriveErrorCode,
  type DriveProvider,
} from '@/platform/cloudDrive/CloudDrive'
import type { NetworkMonitor } from '@/platform/network/NetworkMonitor'
import { guardDrive, SyncCanceledError } from './guardDrive'
import { pullFiles } from './pullFiles'
import { pushTables } from './pushTables'
import type { SyncErrorCode, SyncRun } from './syncRun'

export interface SyncContext extends WidgetContext {
  driveProvider: DriveProvider
  network: NetworkMonitor
}

/** `canceled` means that sync is off, or moved to another directory while it ran. */
type SyncResult = 'synced' | 'canceled' | SyncErrorCode

/** Turns sync on, or returns why the drive gave no access. Canceling the picker changes nothing. */
export async function enableSync(context: SyncContext): Promise<CloudDriveErrorCode | null> {
  const settings = await readSettings(context.database)
  try {
    const syncDirectoryUri = await context.driveProvider.requestAccess(settings.syncDirectoryUri)
    await updateSettings(context, { syncEnabled: true, syncDirectoryUri })
    return null
  } catch (error) {
    if (error instanceof PickerCanceledError) return null
    if (error instanceof CloudDriveError) return error.code
    throw error
  }
}

async function exchangeFiles(run: SyncRun): Promise<SyncResult> {
  const files = await pullFiles(run)
  const failedFiles = files.filter((file) => file.errorCode)
  const unmergedTableIds = failedFiles.flatMap((file) => file.tableId ?? [])
  await purgeExpiredRecords(run, unmergedTableIds)
  const errorCode = (await pushTables(run, files)) ?? failedFiles[0]?.errorCode
  if (errorCode) return errorCode

  await runCommand(run, async ({ transaction, now }) => {
    await removeCorruptSyncFilesBefore(transaction, getPurgeThreshold(now.timestamp))
    await saveSettings(transaction, { lastSyncAt: now.timestamp })
  })
  return 'synced'
}

/**
 * Syncs every table once. Each table merges in its own transaction, and no transaction waits for
 * the drive, so edits go on meanwhile. A drive that refuses access turns sync off.
 */
export async function syncTables(
  context: SyncContext,
  onProgress?: SyncRun['onProgress'],
): Promise<SyncResult> {
  const { database, driveProvider, network } = context
  const { syncEnabled, syncDirectoryUri } = await readSettings(database)
  if (!syncEnabled) return 'canceled'
  // A drive accepts writes into its local cache while offline, which is not yet a sync.
  if (!(await network.isConnected())) return 'offline'

  const drive = guardDrive(driveProvider.openDrive(syncDirectoryUri), database, syncDirectoryUri)
  try {
    // A merge can replace expired checks, so their reset is recorded first.
    await refreshTables(context)
    return await exchangeFiles({ ...context, drive, onProgress })
  } catch (error) {
    if (error instanceof SyncCanceledError) return 'canceled'
    if (!(error instanceof CloudDriveError)) return 'localWriteFailed'
    if (error.code === 'refused') await updateSettings(context, { syncEnabled: false })
    return error.code
  }
}
