import type { Queryable } from '@/db/database'
import { readSettings } from '@/db/settingsRepository'
import type { CloudDrive } from '@/platform/cloudDrive/CloudDrive'

export class SyncCanceledError extends Error {
  override readonly name = 'SyncCanceledError'
}

/** Returns a drive that rejects every call once sync is off or has left `directoryUri`. */
export function guardDrive(
  drive: CloudDrive,
  database: Queryable,
  directoryUri: string | null,
): CloudDrive {
  async function assertEnabled(): Promise<void> {
    const { syncEnabled, syncDirectoryUri } = await readSettings(database)
    if (!syncEnabled || syncDirectoryUri !== directoryUri) throw new SyncCanceledError()
  }

  return {
    listFiles: () => assertEnabled().then(() => drive.listFiles()),
    readFile: (fileId) => assertEnabled().then(() => drive.readFile(fileId)),
    writeFile: (...parameters) => assertEnabled().then(() => drive.writeFile(...parameters)),
    removeFile: (fileId) => assertEnabled().then(() => drive.removeFile(fileId)),
  }
}
