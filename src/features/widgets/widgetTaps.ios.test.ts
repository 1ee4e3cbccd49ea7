import { findTable } from '@/db/tableRepository'
import {
  createDailySchedule,
  readRows,
  seedTable,
  setItemChecked,
} from '../../../test/tableHelpers'
import { addIosWidget, createIosContext } from '../../../test/widgets/iosWidget'
import { mergeWidgetTaps } from './mergeWidgetTaps'
import { publishWidgets } from './publishWidgets'

async function setUpWidget(rows = ['Towel', 'Shoes']) {
  const context = createIosContext()
  const tableId = await seedTable(context, 'Gym bag', rows, { schedule: createDailySchedule() })
  await publishWidgets(context)
  context.clock.setLocalTime('2027-03-01T07:00')
  return { context, tableId, widget: addIosWidget(context, tableId) }
}

test('a tap on a checked row unchecks it in the app', async () => {
  const { context, tableId, widget } = await setUpWidget(['Towel*', 'Shoes*'])

  widget.tapRow('Towel')
  await mergeWidgetTaps(context)

  expect(await readRows(context, tableId)).toEqual(['Towel', 'Shoes*'])
})

test('a double tap acts once', async () => {
  const { widget } = await setUpWidget()

  widget.tapRow('Towel', 2)

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])
})

test('a tap updates the Lock Screen count', async () => {
  const { context, tableId, widget } = await setUpWidget()

  widget.tapRow('Towel')

  expect(addIosWidget(context, tableId, 'accessoryCircular').readTexts()).toEqual(['1/2'])
})

test('a tap wins over the displayed value although the clock is behind', async () => {
  const { context, tableId, widget } = await setUpWidget()
  await setItemChecked(context, tableId, 'Towel')
  await publishWidgets(context)
  context.clock.setLocalTime('2027-03-01T06:30')

  widget.tapRow('Towel')
  await mergeWidgetTaps(context)

  expect(await readRows(context, tableId)).toEqual(['Towel', 'Shoes'])
})

test('a tap survives a publish', async () => {
  const { context, tableId, widget } = await setUpWidget()
  widget.tapRow('Towel')

  await setItemChecked(context, tableId, 'Shoes')
  await publishWidgets(context)

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes*'])
})

test('a tap survives a publish that had already read the taps', async () => {
  const { context, widget } = await setUpWidget()
  jest.spyOn(context.widgetHost, 'readTaps').mockImplementationOnce(async () => {
    widget.tapRow('Towel')
    return []
  })

  await publishWidgets(context)

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])
})

test('a tap survives the reset of another table', async () => {
  const { context, widget } = await setUpWidget()
  const schedule = createDailySchedule('09:00')
  const otherWidget = addIosWidget(context, await seedTable(context, 'Van', ['Oil*'], { schedule }))
  await publishWidgets(context)
  widget.tapRow('Towel')

  context.clock.setLocalTime('2027-03-01T09:00')

  expect([widget.readRows(), otherWidget.readRows()]).toEqual([['Towel*', 'Shoes'], ['Oil']])
})

test.each([
  ['2027-03-02T04:59', ['Towel*', 'Shoes*']],
  ['2027-03-02T05:00', ['Towel', 'Shoes']],
])('at %s the widget shows %j with no app launch', async (localTime, expected) => {
  const { context, widget } = await setUpWidget(['Towel*', 'Shoes'])
  widget.tapRow('Shoes')

  context.clock.setLocalTime(localTime)

  expect(widget.readRows()).toEqual(expected)
})

test('an entry that is rendered before its slot shows the reset', async () => {
  const { widget } = await setUpWidget(['Towel*'])

  expect(widget.readRows({ timestamp: Date.parse('2027-03-02T05:00-05:00') })).toEqual(['Towel'])
})

test('a reset follows the local time of a new time zone', async () => {
  const { context, widget } = await setUpWidget(['Towel*'])

  context.clock.setTimeZone('Europe/Berlin')
  context.clock.setLocalTime('2027-03-02T05:00')

  expect(widget.readRows()).toEqual(['Towel'])
})

test('days of checking only from the widget each get a completion record', async () => {
  const { context, tableId, widget } = await setUpWidget()
  const tappedItemsByDate = {
    '2027-03-01': ['Towel', 'Shoes'],
    '2027-03-02': ['Towel', 'Shoes', 'Shoes'],
    '2027-03-04': ['Shoes', 'Towel'],
    '2027-03-05': ['Towel'],
  }
  for (const [date, items] of Object.entries(tappedItemsByDate)) {
    context.clock.setLocalTime(`${date}T08:00`)
    items.forEach((item) => widget.tapRow(item))
  }

  await mergeWidgetTaps(context)

  expect((await findTable(context.database, tableId))?.completionRecords).toEqual({
    '2027-03-02': { checkedCount: 2, totalCount: 2 },
    '2027-03-03': { checkedCount: 1, totalCount: 2 },
    '2027-03-05': { checkedCount: 2, totalCount: 2 },
  })
})

test.each([
  { checked: 'yes' },
  { localTime: 'tomorrow' },
  { timestamp: 1e300 },
  { rowId: 'unknown' },
  { tableId: ['a'] },
])('a tap with %j writes nothing', async (fields) => {
  const { context, widget } = await setUpWidget()
  widget.tapRow('Towel')
  const [tap] = await context.widgetHost.readTaps()
  context.nativeWidget.timeline[0].props.taps = [{ ...tap, ...fields }]
  const storedData = context.connection.dumpTables()

  await publishWidgets(context)

  expect(context.connection.dumpTables()).toEqual(storedData)
})

test.each([{}, { tables: 'text', taps: 7 }, { tables: [{ id: 1 }], taps: [[]] }])(
  'a publish replaces the malformed data %j',
  async (props) => {
    const { context, widget } = await setUpWidget()
    context.nativeWidget.timeline[0].props = props

    await publishWidgets(context)

    expect(widget.readRows()).toEqual(['Towel', 'Shoes'])
  },
)
