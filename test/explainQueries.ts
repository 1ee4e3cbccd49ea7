import type { Database } from '@/db/database'

/** Returns the steps of SQLite's plan for each query that `task` runs outside a transaction. */
export async function explainQueries(database: Database, task: () => Promise<unknown>) {
  const queryAll = jest.spyOn(database, 'queryAll')
  await task()
  const queries = [...queryAll.mock.calls]
  queryAll.mockRestore()

  const plans = await Promise.all(
    queries.map(([sql, parameters]) =>
      database.queryAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  )
  return plans.flat().map((step) => step.detail)
}
