import type { Transaction } from './database'

/** Returns each of `fields` followed by its timestamp column. */
export function listVersionedColumns(fields: readonly string[]): string[] {
  return fields.flatMap((field) => [field, `${field}Timestamp`])
}

/**
 * Inserts or updates all `records` with one statement. The records travel as one bound JSON
 * parameter; `tableName` and `columns` are constants of the calling repository.
 */
export function upsertRecords(
  transaction: Transaction,
  tableName: string,
  columns: readonly string[],
  records: readonly object[],
): Promise<void> {
  // `WHERE true` tells SQLite's parser that ON starts the upsert clause, not a join constraint.
  return transaction.execute(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '$.${column}'`).join(', ')}
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(records)],
  )
}
