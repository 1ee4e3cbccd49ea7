import { updateSettings } from '@/features/app/updateSettings'
import { addRows } from '@/features/grid/rowCommands'
import { deleteTable } from '@/features/tables/tableCommands'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { seedDailyTable } from '../../../test/seedDailyTable'
import { parseRowNotation } from '../../../test/tableHelpers'
import { purgeExpiredRecords } from './purgeExpiredRecords'

const DELETED_AT = Date.parse('2027-03-01T06:00-05:00')
// Daylight saving starts in between, so 30 days end at 07:00.
const LAST_RETAINED_TIME = '2027-03-31T07:00'
const FIRST_EXPIRED_TIME = '2027-03-31T07:01'

async function seedPassportRow() {
  const bag = await seedDailyTable()
  await addRows(bag.context, { tableId: bag.tableId, rows: [parseRowNotation('Papers/Passport')] })
  return { ...bag, dumpDatabase: () => JSON.stringify(bag.context.connection.dumpTables()) }
}

describe('a deleted row', () => {
  async function seedDeletedRow() {
    const bag = await seedPassportRow()
    await bag.deleteItem('Passport')
    return bag
  }

  test('can be restored for 30 days', async () => {
    const bag = await seedDeletedRow()
    await bag.openAppAt(LAST_RETAINED_TIME)

    await bag.restoreEntry('Deleted “Passport”')

    expect(await bag.readRows()).toEqual(['x', 'y', 'Papers/Passport'])
  })

  test('leaves none of its text in the database after 30 days', async () => {
    const bag = await seedDeletedRow()

    await bag.openAppAt(FIRST_EXPIRED_TIME)

    expect(bag.dumpDatabase()).not.toMatch(/passport|papers/i)
  })

  test('leaves a tombstone beside the live rows', async () => {
    const bag = await seedDeletedRow()

    await bag.openAppAt(FIRST_EXPIRED_TIME)

    expect(bag.context.connection.dumpTables().checklistRows).toMatchObject([
      { item: 'x', deletedAt: null },
      { item: 'y', deletedAt: null },
      { item: '', deletedAt: DELETED_AT },
    ])
  })

  test('is purged with its own History entry and no other', async () => {
    const bag = await seedDeletedRow()
    await bag.checkItemsAt('2027-03-10T07:00', 'x')
    await bag.deleteItem('y')

    await bag.openAppAt(FIRST_EXPIRED_TIME)

    expect(await bag.readHistory()).toEqual(['Reset 1 check', 'Deleted “y”'])
  })

  test('is kept until a merge while sync is on', async () => {
    const bag = await seedDeletedRow()
    await updateSettings(bag.context, { syncEnabled: true })

    await bag.openAppAt(FIRST_EXPIRED_TIME)

    expect(await bag.readHistory()).toEqual(['Deleted “Passport”'])
  })

  test('is kept when its table is in skippedTableIds', async () => {
    const bag = await seedDeletedRow()
    bag.context.clock.setLocalTime(FIRST_EXPIRED_TIME)

    await purgeExpiredRecords(bag.context, [bag.tableId])

    expect(await bag.readHistory()).toEqual(['Deleted “Passport”'])
  })

  test('is kept when the last write of the purge fails', async () => {
    const { context } = await seedDeletedRow()
    context.clock.setLocalTime(FIRST_EXPIRED_TIME)

    await expectAtomicFailure(context, () => purgeExpiredRecords(context))
  })
})

describe('a table deleted over 30 days ago', () => {
  async function seedPurgedTable() {
    const bag = await seedPassportRow()
    await bag.checkItemsAt('2027-03-01T07:00', 'x')
    await bag.openAppAt('2027-03-02T07:00')
    await bag.deleteItem('y')
    await deleteTable(bag.context, bag.tableId)
    await bag.openAppAt('2027-04-02T07:00')
    return bag
  }

  test('leaves none of its text in the database', async () => {
    const bag = await seedPurgedTable()

    expect(bag.dumpDatabase()).not.toMatch(/bag|passport|papers/i)
  })

  test('leaves no History entry', async () => {
    const bag = await seedPurgedTable()

    expect(await bag.readHistory()).toEqual([])
  })

  test('is not written again by the next purge', async () => {
    const bag = await seedPurgedTable()
    const expected = bag.dumpDatabase()

    await bag.openAppAt('2027-04-03T07:00')

    expect(bag.dumpDatabase()).toBe(expected)
  })
})
