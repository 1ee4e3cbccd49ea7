import { listTableSummaries } from '@/db/tableSummaryRepository'
import { updateSettings } from '@/features/app/updateSettings'
import { createTestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import {
  createDailySchedule,
  readRows,
  seedTable,
  setItemChecked,
} from '../../../test/tableHelpers'
import { deleteTable, duplicateTable, updateTable } from './tableCommands'
import { loadTableContent } from './tableQueries'

let context, tableId

beforeEach(async () => {
  context = createTestContext()
  tableId = await seedTable(context, 'Daycare bag', ['Hat*', 'Boots'], {
    schedule: createDailySchedule(),
  })
})

test('a duplicate has the rows and checks of the original', async () => {
  const copyId = await duplicateTable(context, tableId, 'Copy')

  expect(await readRows(context, copyId)).toEqual(['Hat*', 'Boots'])
})

test('a duplicate has new row ids', async () => {
  const copyId = await duplicateTable(context, tableId, 'Copy')

  const contents = await Promise.all([tableId, copyId].map((id) => loadTableContent(context, id)))

  expect(new Set(contents.flatMap(({ rows }) => rows.map((row) => row.id))).size).toBe(4)
})

test('a duplicate does not revive an expired check', async () => {
  context.clock.setLocalTime('2027-03-02T06:00')

  const copyId = await duplicateTable(context, tableId, 'Copy')

  expect(await readRows(context, copyId)).toEqual(['Hat', 'Boots'])
})

test('a duplicate resets on the schedule of the original', async () => {
  const copyId = await duplicateTable(context, tableId, 'Copy')

  context.clock.setLocalTime('2027-03-02T05:00')

  expect(await readRows(context, copyId)).toEqual(['Hat', 'Boots'])
})

test('the summary counts only the checks of the current period', async () => {
  context.clock.setLocalTime('2027-03-02T06:00')
  await setItemChecked(context, tableId, 'Boots')

  const summaries = await listTableSummaries(context.database, '2027-03-02T06:00')

  expect(summaries).toMatchObject([{ checkedCount: 1, totalCount: 2, previewItems: ['Hat'] }])
})

test('a deleted table has no summary', async () => {
  await deleteTable(context, tableId)

  expect(await listTableSummaries(context.database, '2027-03-01T06:00')).toEqual([])
})

test.each([
  ['createTable', () => seedTable(context, 'Gym bag', ['Towel'])],
  ['updateTable', () => updateTable(context, tableId, { name: 'Nursery bag' })],
  ['duplicateTable', () => duplicateTable(context, tableId, 'Copy')],
  ['deleteTable', () => deleteTable(context, tableId)],
  ['updateSettings', () => updateSettings(context, { defaultInputTableId: tableId })],
])('%s changes nothing when the disk is full', async (_name, runCommand) => {
  await expectAtomicFailure(context, runCommand)
})
