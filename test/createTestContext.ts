import { createDatabase } from '@/db/createDatabase'
import { FakeClock } from './FakeClock'
import { TestConnection } from './TestConnection'

export type TestContext = ReturnType<typeof createTestContext>

/** Creates one device with an empty database. Its ids are `<deviceName>-000001` and so on. */
export function createTestContext(deviceName = 'a') {
  const connection = new TestConnection()
  let idCount = 0
  return {
    connection,
    database: createDatabase(async () => connection),
    clock: new FakeClock(),
    generateId: () => `${deviceName}-${String(++idCount).padStart(6, '0')}`,
  }
}
