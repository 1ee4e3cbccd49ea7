import { screen } from '@testing-library/react-native'
import { createTestServices, renderApp } from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'
import { addIosWidget, createIosContext } from '../../../test/widgets/iosWidget'
import { publishWidgets } from './publishWidgets'

async function tapWidgetRow(item: string) {
  const services = { ...createTestServices(), ...createIosContext() }
  const tableId = await seedTable(services, 'Gym bag', ['Towel', 'Shoes'])
  await publishWidgets(services)
  const widget = addIosWidget(services, tableId)
  widget.tapRow(item)
  return { services, tableId, widget }
}

test('acceptance 9: a tap checks the row on the widget', async () => {
  const { widget } = await tapWidgetRow('Towel')

  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])
})

test('acceptance 9: a row that is tapped on the widget is checked in the app after launch', async () => {
  const { services, tableId } = await tapWidgetRow('Towel')

  await renderApp(services, `/table/${tableId}`)

  expect(await screen.findByRole('checkbox', { name: 'Towel' })).toBeChecked()
})
