import { findTable } from '@/db/tableRepository'
import { deleteTable, type NewTable } from '@/features/tables/tableCommands'
import { createDailySchedule, readRows, seedTable } from '../../../test/tableHelpers'
import { addAndroidWidget, createAndroidContext } from '../../../test/widgets/androidWidget'
import { createItems } from '../../../test/widgets/createItems'
import { publishWidgets } from './publishWidgets'

async function setUpWidget(rows = ['Towel', 'Shoes'], values?: Partial<NewTable>) {
  const context = createAndroidContext()
  const tableId = await seedTable(context, 'Gym bag', rows, values)
  return { context, tableId, widget: await addAndroidWidget(context, tableId) }
}

test('acceptance 9: a tap checks the row on the widget and in the app', async () => {
  const { context, tableId, widget } = await setUpWidget()

  await widget.tapRow('Towel')

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])
  expect(await readRows(context, tableId)).toEqual(['Towel*', 'Shoes'])
})

test('a double tap acts once', async () => {
  const { widget } = await setUpWidget()

  await widget.tapRow('Towel', 2)

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])
})

test('a tap redraws only the widgets of its table', async () => {
  const { context, tableId, widget } = await setUpWidget()
  await addAndroidWidget(context, await seedTable(context, 'Van'))
  await addAndroidWidget(context, tableId)
  const { draws } = context.launcher
  const drawCount = draws.length

  await widget.tapRow('Towel')

  expect(draws.slice(drawCount).map(({ widgetId }) => widgetId)).toEqual([1, 3])
})

test('a tap that cannot be saved shows a toast', async () => {
  const { context, widget } = await setUpWidget()
  context.connection.isDiskFull = true

  await widget.tapRow('Towel')

  expect(context.launcher.toasts).toEqual(['Couldn’t save your change. Try again.'])
})

test.each([
  null,
  { rowId: 7 },
  { tableId: 'unknown', rowId: 'a-000002', checked: true },
  { tableId: 'a-000001', rowId: 'unknown', checked: true },
  { tableId: 'a-000001', rowId: 'a-000002', checked: 'yes' },
])('the click data %j writes nothing', async (clickData) => {
  const { context, widget } = await setUpWidget()
  const storedData = context.connection.dumpTables()

  await widget.sendClick(clickData)

  expect(context.connection.dumpTables()).toEqual(storedData)
})

test('a periodic update shows a passed reset with no app launch', async () => {
  const { context, widget } = await setUpWidget(['Towel*'], { schedule: createDailySchedule() })
  context.clock.setLocalTime('2027-03-02T05:00')

  await widget.sendAction('WIDGET_UPDATE')

  expect(widget.readRows()).toEqual(['Towel'])
})

test('a tap in a new period first stores the completion record of the last one', async () => {
  const schedule = createDailySchedule()
  const { context, tableId, widget } = await setUpWidget(['Towel'], { schedule })
  await widget.tapRow('Towel')
  context.clock.setLocalTime('2027-03-02T07:00')
  await widget.sendAction('WIDGET_UPDATE')

  await widget.tapRow('Towel')

  expect((await findTable(context.database, tableId))?.completionRecords).toEqual({
    '2027-03-02': { checkedCount: 1, totalCount: 1 },
  })
})

test.each([
  [160, 180, 4],
  [360, 180, 8],
  [160, 380, 8],
  [360, 380, 8],
])('a widget resized to %i by %i dp shows %i rows', async (width, height, rowCount) => {
  const { widget } = await setUpWidget(createItems(12), { hideChecked: true })
  Object.assign(widget.info, { width, height })

  await widget.sendAction('WIDGET_RESIZED')

  expect(widget.readRows()).toEqual(createItems(rowCount))
})

test('a table that hides checked rows shows its unchecked rows first', async () => {
  const { widget } = await setUpWidget(['Towel', 'Shoes'], { hideChecked: true })

  await widget.tapRow('Towel')

  expect(widget.readRows()).toEqual(['Shoes', 'Towel*'])
})

test.each([
  [[], ['Gym bag', '0/0', 'No rows yet', 'Tap to add some']],
  [['Towel*'], ['Gym bag', 'All done', 'Towel']],
])('a table with rows %j shows %j', async (rows, expected) => {
  const { widget } = await setUpWidget(rows)

  expect(widget.readTexts()).toEqual(expected)
})

test('a widget without a table asks for one', async () => {
  const widget = await addAndroidWidget(createAndroidContext(), null)

  expect(widget.readTexts()).toEqual(['Choose a table', 'Edit the widget to pick one'])
})

test('a widget for a deleted table shows "Table removed"', async () => {
  const { context, tableId, widget } = await setUpWidget()

  await deleteTable(context, tableId)
  await publishWidgets(context)

  expect(widget.readTexts()).toEqual(['Table removed', 'Edit the widget to pick another'])
})

test('the header opens the table', async () => {
  const { widget } = await setUpWidget()

  expect(widget.listViewProps().find((props) => props.clickAction === 'OPEN_URI')).toMatchObject({
    accessibilityLabel: 'Open Gym bag, 0 of 2 checked',
    clickActionData: { uri: 'retick://table/a-000001' },
  })
})

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#1A1D24'],
] as const)('the %s background is %s', async (scheme, color) => {
  const { widget } = await setUpWidget()

  expect(widget.listViewProps(scheme)[0].backgroundColor).toBe(color)
})

test('deleting a widget removes its stored table id', async () => {
  const { context, widget } = await setUpWidget()

  await widget.sendAction('WIDGET_DELETED')

  expect(context.launcher.storage.size).toBe(0)
})
