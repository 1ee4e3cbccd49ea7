import { parseRows } from '@/domain/parseRows'
import { createNumberedItems } from '../../../test/createNumberedItems'
import { createTestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { findRowId, readRows, seedTable } from '../../../test/tableHelpers'
import { addSharedRows } from './shareCommands'

async function setUpGroceries() {
  const context = createTestContext()
  const table = { id: await seedTable(context, 'Groceries', ['Eggs']), name: 'Groceries' }
  return { context, table }
}

test('appends the rows with their categories and checks', async () => {
  const { context, table } = await setUpGroceries()

  await addSharedRows(context, table, parseRows('Dairy\tMilk\n\n[x] Bread'))

  expect(await readRows(context, table.id)).toEqual(['Eggs', 'Dairy/Milk', 'Bread*'])
})

test('returns the id of the first added row', async () => {
  const { context, table } = await setUpGroceries()

  const { firstRowId } = await addSharedRows(context, table, parseRows('Milk\nBread'))

  expect(firstRowId).toBe(await findRowId(context, table.id, 'Milk'))
})

test('adds only what fits of 100,000 lines', async () => {
  const { context, table } = await setUpGroceries()
  const rows = parseRows(createNumberedItems(100_000).join('\n'))

  const result = await addSharedRows(context, table, rows)

  expect(result).toMatchObject({ addedCount: 1999, rejectedCount: 98_001 })
})

test('stores the first 500 characters of a 5 MB line', async () => {
  const { context, table } = await setUpGroceries()

  await addSharedRows(context, table, parseRows('a'.repeat(5_000_000)))

  expect(await readRows(context, table.id)).toEqual(['Eggs', 'a'.repeat(500)])
})

test('a failed write to a new table leaves the database unchanged', async () => {
  const { context } = await setUpGroceries()

  await expectAtomicFailure(context, () =>
    addSharedRows(context, { name: 'Trip' }, parseRows('Passport')),
  )
})
