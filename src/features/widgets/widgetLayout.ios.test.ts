import type { WidgetFamily } from 'expo-widgets'
import { deleteTable, type NewTable } from '@/features/tables/tableCommands'
import { createDailySchedule, seedTable } from '../../../test/tableHelpers'
import { createItems } from '../../../test/widgets/createItems'
import { addIosWidget, createIosContext } from '../../../test/widgets/iosWidget'
import { publishWidgets } from './publishWidgets'

async function setUpWidget(family: WidgetFamily, rows: string[], values?: Partial<NewTable>) {
  const context = createIosContext()
  const tableId = await seedTable(context, 'Gym bag', rows, values)
  await publishWidgets(context)
  return { context, tableId, widget: addIosWidget(context, tableId, family) }
}

test.each([
  ['systemSmall', 4],
  ['systemMedium', 8],
  ['systemLarge', 8],
] as const)('%s shows the first %i rows', async (family, rowCount) => {
  const { widget } = await setUpWidget(family, createItems(12))

  expect(widget.readRows()).toEqual(createItems(rowCount))
})

test.each([
  ['accessoryCircular', ['9/12']],
  ['accessoryRectangular', ['Gym bag', '9/12 checked']],
  ['accessoryInline', ['9/12 Gym bag']],
] as const)('%s shows the count of all rows', async (family, expected) => {
  const { widget } = await setUpWidget(family, createItems(12, 9))

  expect(widget.readTexts()).toEqual(expected)
})

test('a reset clears the count of rows that the widget does not hold', async () => {
  const schedule = createDailySchedule()
  const { context, widget } = await setUpWidget('accessoryCircular', createItems(12, 11), {
    schedule,
  })

  context.clock.setLocalTime('2027-03-02T05:00')

  expect(widget.readTexts()).toEqual(['0/12'])
})

test.each([
  [[], ['Gym bag', '0/0', 'No rows yet', 'Tap to add some']],
  [['Towel*'], ['Gym bag', 'All done', 'Towel']],
])('a table with rows %j shows %j', async (rows, expected) => {
  const { widget } = await setUpWidget('systemMedium', rows)

  expect(widget.readTexts()).toEqual(expected)
})

test.each([null, 'none'])('the configuration value %j asks for a table', (tableId) => {
  const widget = addIosWidget(createIosContext(), tableId)

  expect(widget.readTexts()).toEqual(['Choose a table', 'Edit the widget to pick one'])
})

test.each(['systemSmall', 'accessoryRectangular', 'accessoryInline'] as const)(
  '%s shows "Table removed" for a deleted table',
  async (family) => {
    const { context, tableId, widget } = await setUpWidget(family, ['Towel'])

    await deleteTable(context, tableId)
    await publishWidgets(context)

    expect(widget.readTexts()[0]).toBe('Table removed')
  },
)

test('a tap outside the rows opens the table', async () => {
  const { widget } = await setUpWidget('systemSmall', ['Towel'])

  expect(widget.renderNodes()[0].props.modifiers).toContainEqual({
    $type: 'widgetURL',
    url: 'retick://table/a-000001',
  })
})

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#1A1D24'],
])('the %s background is %s', async (colorScheme, color) => {
  const { widget } = await setUpWidget('systemSmall', ['Towel'])

  const [root] = widget.renderNodes({ colorScheme })

  expect(root.props.modifiers?.[0]).toMatchObject({
    $type: 'containerBackground',
    style: { color },
  })
})

test('the table picker lists the live tables', async () => {
  const { context } = await setUpWidget('systemSmall', [])
  await deleteTable(context, await seedTable(context, 'Van'))

  await publishWidgets(context)

  expect(context.nativeWidget.pickerOptions).toEqual([{ name: 'Gym bag', value: 'a-000001' }])
})

describe('a table that hides checked rows', () => {
  test('can be finished from the widget', async () => {
    const { widget } = await setUpWidget('systemSmall', createItems(30), { hideChecked: true })

    createItems(30).forEach((item) => widget.tapRow(item))

    expect(widget.readTexts()).toContain('30/30')
  })

  test('shows its first rows again after a reset', async () => {
    const values = { hideChecked: true, schedule: createDailySchedule() }
    const { context, widget } = await setUpWidget('systemSmall', createItems(120, 60), values)
    expect(widget.readRows()).toEqual(['61', '62', '63', '64'])

    context.clock.setLocalTime('2027-03-02T05:00')

    expect(widget.readRows()).toEqual(['1', '2', '3', '4'])
  })
})
