import type { SqlConnection } from './database'
import { runAtomically } from './runAtomically'

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds supported version ${supportedVersion}`)
  }
}

/** Runs each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [result] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', [])
  const storedVersion = result?.user_version ?? 0
  if (storedVersion > migrations.length)
    throw new NewerDatabaseError(storedVersion, migrations.length)

  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue
    await runAtomically(connection, async () => {
      await connection.execAsync(sql)
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
