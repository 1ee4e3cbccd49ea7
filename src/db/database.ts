import type { RowRecord } from '@/domain/row'
import type { TableRecord } from '@/domain/table'

export type SqlParameters = (string | number | null)[]

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>
  runAsync(source: string, parameters: SqlParameters): Promise<unknown>
  getAllAsync<Result>(source: string, parameters: SqlParameters): Promise<Result[]>
  isInTransactionAsync(): Promise<boolean>
}

/** What a committed transaction changed. A `table` change lists only the rows that it wrote. */
export type DataChange =
  | { type: 'table'; table: TableRecord; rows: RowRecord[] }
  | { type: 'history' | 'templates' | 'settings' }

export interface Queryable {
  queryAll<Result>(sql: string, parameters?: SqlParameters): Promise<Result[]>
}

export interface Transaction extends Queryable {
  execute(sql: string, parameters?: SqlParameters): Promise<void>
  /** Queues `change` for the subscribers, who receive it only if the transaction commits. */
  publishChange(change: DataChange): void
}

export interface Database extends Queryable {
  /**
   * Queries and transactions run one at a time, in call order. `task` must therefore use its
   * `transaction` parameter: awaiting this database from inside it would deadlock.
   */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>
  /** Calls `listener` after each commit that changed data. Returns the unsubscribe function. */
  subscribe(listener: (changes: DataChange[]) => void): () => void
}
