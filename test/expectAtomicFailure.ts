import type { TestContext } from './createTestContext'

/** Fails the commit of `runCommand` as a full disk would, and expects an unchanged database. */
export async function expectAtomicFailure(
  { connection }: TestContext,
  runCommand: () => Promise<unknown>,
) {
  const expectedTables = connection.dumpTables()
  connection.isDiskFull = true

  await expect(runCommand()).rejects.toThrow('disk is full')

  expect(connection.dumpTables()).toEqual(expectedTables)
}
