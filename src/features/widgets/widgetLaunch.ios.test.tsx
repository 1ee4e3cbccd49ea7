import { screen } from '@testing-library/react-native'
import { createTestServices, renderApp } from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'
import { addIosWidget, createIosContext } from '../../../test/widgets/iosWidget'
import { publishWidgets } from './publishWidgets'

test('acceptance 9: a tap checks the row on the widget and in the app after launch', async () => {
  const services = { ...createTestServices(), ...createIosContext() }
  const tableId = await seedTable(services, 'Gym bag', ['Towel', 'Shoes'])
  await publishWidgets(services)
  const widget = addIosWidget(services, tableId)

  widget.tapRow('Towel')
  expect(widget.readRows()).toEqual(['Towel*', 'Shoes'])

  await renderApp(services, `/table/${tableId}`)
  expect(await screen.findByRole('checkbox', { name: 'Towel' })).toBeChecked()
})
