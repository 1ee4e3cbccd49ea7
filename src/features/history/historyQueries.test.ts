import { readTableDocument } from '@/db/documentRepository'
import { runCommand } from '@/features/app/commandContext'
import { clearChecks } from '@/features/grid/rowCommands'
import { mergeIntoDatabase } from '@/features/tables/mergeIntoDatabase'
import { deleteTable } from '@/features/tables/tableCommands'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { readRows, seedTable, setItemChecked } from '../../../test/tableHelpers'
import { restoreTable } from './historyCommands'
import { listHistoryItems } from './historyQueries'

async function addEntries(context: TestContext, entryCount: number) {
  const tableId = await seedTable(context, 'Other', ['z'])
  for (let index = 0; index < entryCount; index++) {
    await setItemChecked(context, tableId, 'z')
    await clearChecks(context, { tableId })
  }
}

test.each([
  [49, 'Deleted “x”'],
  [50, 'Cleared 1 check'],
])('after %i later actions, the 50th and last entry is %s', async (entryCount, expected) => {
  const bag = await seedDailyTable()
  await bag.deleteItem('x')

  await addEntries(bag.context, entryCount)

  expect((await bag.readHistory()).slice(49)).toEqual([expected])
})

test('a deleted table stays listed after its entry is dropped', async () => {
  const bag = await seedDailyTable()
  await deleteTable(bag.context, bag.tableId)

  await addEntries(bag.context, 50)

  expect((await bag.readHistory()).slice(50)).toEqual(['Deleted table, 2 rows'])
})

describe('a table deleted on another device', () => {
  async function receiveDeletedTable() {
    const { context: source, tableId, readTable } = await seedDailyTable()
    await deleteTable(source, tableId)
    const content = await readTableDocument(source.database, await readTable())
    const context = createTestContext('b')
    await runCommand(context, (scope) => mergeIntoDatabase(scope, content))
    return { context, tableId }
  }

  test('is listed at the time of its deletion', async () => {
    const { context } = await receiveDeletedTable()
    context.clock.setLocalTime('2027-03-30T12:00')

    expect(await listHistoryItems(context)).toMatchObject([
      { kind: 'deleteTable', rowCount: 2, localTime: '2027-03-01T06:00', table: { name: 'Bag' } },
    ])
  })

  test('is not listed after 30 days', async () => {
    const { context } = await receiveDeletedTable()
    context.clock.setLocalTime('2027-03-31T12:00')

    expect(await listHistoryItems(context)).toEqual([])
  })

  test('is restored with its rows', async () => {
    const { context, tableId } = await receiveDeletedTable()

    await restoreTable(context, tableId)

    expect(await readRows(context, tableId)).toEqual(['x', 'y'])
  })

  test('stays deleted when the last write of its restore fails', async () => {
    const { context, tableId } = await receiveDeletedTable()

    await expectAtomicFailure(context, () => restoreTable(context, tableId))
  })
})
