import { Database } from 'node-sqlite3-wasm'
import type { SqlConnection, SqlParameters } from '@/db/database'

/** Real SQLite, in memory by default, behind expo-sqlite's async API. */
export class TestConnection implements SqlConnection {
  /** While true, the commit of every transaction that wrote fails, as on a full disk. */
  isDiskFull = false
  private readonly sqlite: Database
  private hasUncommittedWrite = false

  constructor(filePath?: string) {
    this.sqlite = new Database(filePath)
  }

  async execAsync(source: string) {
    if (source === 'BEGIN') this.hasUncommittedWrite = false
    if (source === 'COMMIT' && this.isDiskFull && this.hasUncommittedWrite) {
      throw new Error('database or disk is full')
    }
    this.sqlite.exec(source)
  }

  async runAsync(source: string, parameters: SqlParameters) {
    const result = this.sqlite.run(source, parameters)
    this.hasUncommittedWrite ||= result.changes > 0
    return result
  }

  async getAllAsync<Result>(source: string, parameters: SqlParameters) {
    return this.sqlite.all(source, parameters) as Result[]
  }

  async isInTransactionAsync() {
    return this.sqlite.inTransaction
  }

  /** Returns the rows of every SQL table by table name, to assert that nothing changed. */
  dumpTables() {
    const tables = this.sqlite.all("SELECT name FROM sqlite_master WHERE type = 'table'")
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.sqlite.all(`SELECT * FROM ${name}`)]),
    )
  }

  close() {
    this.sqlite.close()
  }
}
