import type { TestContext } from './createTestContext'
import { flushPendingWork } from './renderApp'

/** Blocks every query and write. The returned function unblocks them and renders their results. */
export function blockDatabase({ database }: TestContext) {
  let endTransaction: () => void
  const transactionEnd = new Promise<void>((resolve) => (endTransaction = resolve))
  void database.runTransaction(() => transactionEnd)
  return async () => {
    endTransaction()
    await flushPendingWork()
  }
}
