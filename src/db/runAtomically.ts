import type { SqlConnection } from './database'

/**
 * Commits what `task` writes, or none of it. SQLite rolls back by itself when the disk is full;
 * `withTransactionAsync` would then replace the cause with the error of a second ROLLBACK.
 */
export async function runAtomically<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN')
  try {
    const result = await task()
    await connection.execAsync('COMMIT')
    return result
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK')
    throw error
  }
}
