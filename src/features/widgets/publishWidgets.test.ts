import type { NewTable } from '@/features/tables/tableCommands'
import { FakeWidgetHost } from '../../../dev/fakes/FakeWidgetHost'
import { createTestContext } from '../../../test/createTestContext'
import { createDailySchedule, seedTable, setItemChecked } from '../../../test/tableHelpers'
import { createItems } from '../../../test/widgets/createItems'
import { publishWidgets } from './publishWidgets'

async function publishTable(rows: string[], values?: Partial<NewTable>) {
  const context = { ...createTestContext(), widgetHost: new FakeWidgetHost() }
  await seedTable(context, 'Bag', rows, values)
  await publishWidgets(context)
  const [table] = await context.widgetHost.readTables()
  return { context, table, items: table.rows.map((row) => row.item) }
}

test('publishes the first 8 rows', async () => {
  const { items } = await publishTable(createItems(20))

  expect(items).toEqual(['1', '2', '3', '4', '5', '6', '7', '8'])
})

test('publishes the rows in the table’s sort order', async () => {
  const { items } = await publishTable(createItems(20), {
    sortColumn: 'item',
    sortDirection: 'desc',
  })

  expect(items).toEqual(['20', '19', '18', '17', '16', '15', '14', '13'])
})

test('publishes 50 rows of a table that hides checked rows', async () => {
  const { items } = await publishTable(createItems(200), { hideChecked: true })

  expect(items).toHaveLength(50)
})

test.each([
  ['asc', 'uncheckedFirst'],
  ['desc', 'checkedFirst'],
] as const)(
  'a table sorted by checked %s has the row order %s',
  async (sortDirection, expected) => {
    const { table } = await publishTable(['x'], { sortColumn: 'checked', sortDirection })

    expect(table.rowOrder).toBe(expected)
  },
)

test('a row without an item shows its category', async () => {
  const { items } = await publishTable(['Dairy/'])

  expect(items).toEqual(['Dairy'])
})

test('publishes the slots of the next 120 days', async () => {
  const schedule = { ...createDailySchedule(), mode: 'monthly', monthDay: 31 } as const

  const { table } = await publishTable([], { schedule })

  expect(table.upcomingSlots).toEqual(['2027-03-31T05:00', '2027-04-30T05:00', '2027-05-31T05:00'])
})

test('reuses the published data of an unchanged table', async () => {
  const { context, table } = await publishTable(['x'])
  await seedTable(context, 'Van')

  await publishWidgets(context)

  expect((await context.widgetHost.readTables())[0]).toBe(table)
})

test('a slow publish does not replace the data of a later one', async () => {
  const { context, table } = await publishTable(['x'])
  const { widgetHost } = context
  let laterPublish: Promise<void> | undefined
  jest.spyOn(widgetHost, 'writeTables').mockImplementationOnce(async (tables) => {
    await setItemChecked(context, table.id, 'x')
    laterPublish = publishWidgets(context)
    await new Promise(setImmediate)
    widgetHost.container.setState({ tables })
  })

  await publishWidgets(context)
  await laterPublish

  expect(await widgetHost.readTables()).toMatchObject([{ checkedCount: 1 }])
})
