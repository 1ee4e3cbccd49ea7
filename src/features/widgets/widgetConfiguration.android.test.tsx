import { render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { flushPendingWork, pressButton, pressByRole } from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'
import { addAndroidWidget, createAndroidContext } from '../../../test/widgets/androidWidget'

async function openConfiguration(
  context: ReturnType<typeof createAndroidContext>,
  tableId: string | null = null,
) {
  const widget = await addAndroidWidget(context, tableId)
  await render(<context.ConfigurationScreen widgetInfo={widget.info} />)
  await flushPendingWork()
  return widget
}

test('choosing a table draws it and confirms the widget', async () => {
  const context = createAndroidContext()
  await seedTable(context, 'Groceries', ['Milk'])
  await seedTable(context, 'Gym bag', ['Towel'])
  const widget = await openConfiguration(context)

  await pressByRole('radio', 'Gym bag')

  expect(widget.readRows()).toEqual(['Towel'])
  expect(context.launcher.configurationResults).toEqual(['ok'])
})

test('reconfiguring marks the current table', async () => {
  const context = createAndroidContext()

  await openConfiguration(context, await seedTable(context, 'Gym bag'))

  expect(await screen.findByRole('radio', { name: 'Gym bag' })).toBeChecked()
})

test('Cancel cancels the configuration', async () => {
  const context = createAndroidContext()
  await openConfiguration(context)

  await pressButton('Cancel')

  expect(context.launcher.configurationResults).toEqual(['cancel'])
})

test('without tables, New table opens the form in the app', async () => {
  await openConfiguration(createAndroidContext())

  await pressButton('New table')

  expect(Linking.openURL).toHaveBeenCalledWith('retick://new-table')
})

test('a choice that cannot be saved shows an error', async () => {
  const context = createAndroidContext()
  await seedTable(context, 'Gym bag')
  await openConfiguration(context)
  jest.spyOn(context.launcher.storage, 'set').mockImplementation(() => {
    throw new Error('database or disk is full')
  })

  await pressByRole('radio', 'Gym bag')

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t set up the widget. Try again.')
})

test('Retry lists the tables after the database failed to open', async () => {
  const context = createAndroidContext()
  await seedTable(context, 'Gym bag')
  jest.spyOn(context.database, 'queryAll').mockRejectedValueOnce(new Error('database is locked'))
  await render(<context.ConfigurationScreen widgetInfo={{ widgetId: 1 }} />)

  await pressButton('Retry')

  expect(await screen.findByRole('radio', { name: 'Gym bag' })).toBeOnTheScreen()
})
