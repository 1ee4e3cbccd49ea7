import { runCommand } from '@/features/app/commandContext'
import { clearChecks, setCellText } from '@/features/grid/rowCommands'
import { writeRows } from '@/features/grid/writeRows'
import { deleteTable, updateTable } from '@/features/tables/tableCommands'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { findRowId, setItemChecked } from '../../../test/tableHelpers'

describe('restoring checks', () => {
  async function seedResetTable() {
    const bag = await seedDailyTable()
    await bag.checkItemsAt('2027-03-01T07:00', 'x')
    await bag.openAppAt('2027-03-02T06:00')
    return bag
  }

  test('keeps a check made since', async () => {
    const bag = await seedResetTable()
    await bag.checkItemsAt('2027-03-02T07:00', 'y')

    await bag.restoreEntry('Reset 1 check')

    expect(await bag.readRows()).toEqual(['x*', 'y*'])
  })

  test.each([
    ['2027-03-03T04:59', ['x*', 'y']],
    ['2027-03-03T05:00', ['x', 'y']],
  ])('makes new checks, which at %s read %j', async (localTime, expected) => {
    const bag = await seedResetTable()
    await bag.restoreEntry('Reset 1 check')

    await bag.openAppAt(localTime)

    expect(await bag.readRows()).toEqual(expected)
  })

  test('undoes Clear all checks', async () => {
    const bag = await seedDailyTable()
    await bag.checkItemsAt('2027-03-01T07:00', 'y')
    await clearChecks(bag.context, { tableId: bag.tableId })

    await bag.restoreEntry('Cleared 1 check')

    expect(await bag.readRows()).toEqual(['x', 'y*'])
  })

  test('acts once per entry', async () => {
    const bag = await seedResetTable()
    await bag.restoreEntry('Reset 1 check')
    await setItemChecked(bag.context, bag.tableId, 'x', false)

    await bag.restoreEntry('Reset 1 check')

    expect(await bag.readRows()).toEqual(['x', 'y'])
  })

  test('restores their deleted table', async () => {
    const bag = await seedResetTable()
    await deleteTable(bag.context, bag.tableId)

    await bag.restoreEntry('Reset 1 check')

    expect(await bag.readRows()).toEqual(['x*', 'y'])
  })

  test('changes nothing when the last write fails', async () => {
    const bag = await seedResetTable()

    await expectAtomicFailure(bag.context, () => bag.restoreEntry('Reset 1 check'))
  })
})

describe('restoring a deletion', () => {
  test('returns a row to its position with its check', async () => {
    const bag = await seedDailyTable()
    await bag.checkItemsAt('2027-03-01T07:00', 'x')
    await bag.deleteItem('x')

    await bag.restoreEntry('Deleted “x”')

    expect(await bag.readRows()).toEqual(['x*', 'y'])
  })

  test('keeps a later edit of the row', async () => {
    const { context, tableId, ...bag } = await seedDailyTable()
    const rowId = await findRowId(context, tableId, 'x')
    await bag.deleteItem('x')
    await setCellText(context, { tableId, rowId, column: 'item', text: 'edited' })

    await bag.restoreEntry('Deleted “x”')

    expect(await bag.readRows()).toEqual(['edited', 'y'])
  })

  test('keeps a later rename of the table', async () => {
    const bag = await seedDailyTable()
    await bag.deleteItem('x')
    await updateTable(bag.context, bag.tableId, { name: 'Backpack' })

    await bag.restoreEntry('Deleted “x”')

    expect(await bag.readTable()).toMatchObject({ name: 'Backpack' })
  })

  test.each([
    ['Deleted “x”', ['x', 'y']],
    ['Deleted table, 1 row', ['y']],
  ])('after deleting a row and then its table, %s gives %j', async (title, expected) => {
    const bag = await seedDailyTable()
    await bag.deleteItem('x')
    await deleteTable(bag.context, bag.tableId)

    await bag.restoreEntry(title)

    expect(await bag.readRows()).toEqual(expected)
  })

  test('shows a table that its row restored as restored', async () => {
    const bag = await seedDailyTable()
    await bag.deleteItem('x')
    await deleteTable(bag.context, bag.tableId)

    await bag.restoreEntry('Deleted “x”')

    expect(await bag.readHistory()).toEqual([
      'Deleted table, 1 row (restored)',
      'Deleted “x” (restored)',
    ])
  })

  test('shows a row that became live without its entry as restored', async () => {
    const { context, tableId, ...bag } = await seedDailyTable()
    const rowIds = [await findRowId(context, tableId, 'x')]
    await bag.deleteItem('x')
    const table = await bag.readTable()

    await runCommand(context, (scope) =>
      writeRows(scope, table, rowIds, () => ({ deletedAt: null })),
    )

    expect(await bag.readHistory()).toEqual(['Deleted “x” (restored)'])
  })

  test('records the reset that became due while the table was deleted', async () => {
    const bag = await seedDailyTable()
    await bag.checkItemsAt('2027-03-01T07:00', 'x')
    await deleteTable(bag.context, bag.tableId)
    await bag.openAppAt('2027-03-04T07:00')

    await bag.restoreEntry('Deleted table, 2 rows')

    expect(await bag.readHistory()).toEqual(['Reset 1 check', 'Deleted table, 2 rows (restored)'])
  })

  test.each(['Deleted “x”', 'Deleted table, 1 row'])(
    'of %s changes nothing when the last write fails',
    async (title) => {
      const bag = await seedDailyTable()
      await bag.deleteItem('x')
      await deleteTable(bag.context, bag.tableId)

      await expectAtomicFailure(bag.context, () => bag.restoreEntry(title))
    },
  )
})
