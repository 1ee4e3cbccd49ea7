import * as fc from 'fast-check'
import type { TableDocument } from '@/domain/table'
import { readDocuments, syncDevices } from '../../../test/sync/syncDevice'
import { STEPS, SyncSimulation } from '../../../test/sync/SyncSimulation'
import { USER_ACTIONS } from '../../../test/sync/userActions'
import { listFields, type WriteLog } from '../../../test/sync/WriteLog'

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 40)
const SEED = Number(process.env.SYNC_SEED ?? 20270301)
const TIMEOUT_MS = 60_000 + RUN_COUNT * 2_000

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 4, arbitrary: fc.constant('userAction') },
    { weight: 2, arbitrary: fc.constant('sync') },
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(STEPS)) },
  ),
  deviceIndex: fc.nat(2),
  actionName: fc.constantFrom(...Object.keys(USER_ACTIONS), 'toggleCheck', 'restoreEntry'),
  choice: fc.nat(1000),
})

function expectNoReturnedRecord(log: WriteLog, documents: TableDocument[]) {
  const returnedKeys = [...listFields(documents)]
    .filter(([, { field, value }]) => field === 'deletedAt' && value === null)
    .filter(([key]) => log.latestWrites.get(key).some((write) => write.value !== null))
  expect(returnedKeys).toEqual([])
}

function expectNoLostEdit(log: WriteLog, documents: TableDocument[]) {
  const fields = listFields(documents)
  const lostWrites = [...log.latestWrites]
    .filter(([, [write]]) => !log.canBePurged(write))
    .filter(([key, writes]) => !writes.some((write) => write.value === fields.get(key)?.value))
  expect(lostWrites).toEqual([])
}

function expectNoLiveTombstone(documents: TableDocument[]) {
  const liveTexts = documents
    .filter(({ table }) => table.deletedAt === null)
    .flatMap(({ table, rows }) => [
      table.name,
      ...rows.filter((row) => row.deletedAt === null).map((row) => row.item),
    ])
  expect(liveTexts).not.toContain('')
}

async function expectConvergence({ devices, drive }: SyncSimulation) {
  drive.operations.length = 0
  await syncDevices(...devices)
  expect(drive.operations).not.toContain('writeFile')

  const [documents, ...otherDocuments] = await Promise.all(devices.map(readDocuments))
  expect(otherDocuments).toEqual([documents, documents])
  expect(drive.getFileNames()).toHaveLength(documents.length)
}

test(
  'three devices converge on the latest writes after random edits, clock skew and drive faults',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' })
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = new SyncSimulation()
      await simulation.createDevices()
      try {
        for (const step of steps) await simulation.runStep(step)
        await simulation.settleDevices()

        await expectConvergence(simulation)
        const documents = await readDocuments(simulation.devices[0])
        expectNoLostEdit(simulation.log, documents)
        expectNoReturnedRecord(simulation.log, documents)
        expectNoLiveTombstone(documents)
      } finally {
        simulation.closeDatabases()
      }
    })

    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED })
  },
  TIMEOUT_MS,
)
