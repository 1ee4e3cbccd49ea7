import type { Database, DataChange, SqlConnection, Transaction } from './database'
import { migrateDatabase } from './migrate'
import { MIGRATIONS } from './migrations'
import { runAtomically } from './runAtomically'

function createTransaction(connection: SqlConnection, changes: DataChange[]): Transaction {
  return {
    queryAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    execute: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters)
    },
    publishChange: (change) => changes.push(change),
  }
}

/** The first operation opens and migrates the connection. After a failure, the next one retries. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const listeners = new Set<(changes: DataChange[]) => void>()
  let migratedConnection: SqlConnection | undefined
  let queueTail: Promise<unknown> = Promise.resolve()

  async function getConnection(): Promise<SqlConnection> {
    if (migratedConnection) return migratedConnection
    const connection = await openConnection()
    await migrateDatabase(connection, MIGRATIONS)
    await connection.execAsync('PRAGMA journal_mode = WAL')
    // A negative size is in KiB. Search scans every row, and 20,000 rows take about 10 MB.
    await connection.execAsync('PRAGMA cache_size = -16000')
    migratedConnection = connection
    return connection
  }

  function enqueueOperation<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(getConnection).then(operation)
    queueTail = Promise.allSettled([result])
    return result
  }

  return {
    queryAll: (sql, parameters = []) =>
      enqueueOperation((connection) => connection.getAllAsync(sql, parameters)),

    runTransaction: (task) =>
      enqueueOperation(async (connection) => {
        const changes: DataChange[] = []
        const result = await runAtomically(connection, () =>
          task(createTransaction(connection, changes)),
        )
        if (changes.length > 0) listeners.forEach((listener) => listener(changes))
        return result
      }),

    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
