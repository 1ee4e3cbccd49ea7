import { screen } from '@testing-library/react-native'
import { createTestServices, renderApp } from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'
import { addAndroidWidget, createAndroidContext } from '../../../test/widgets/androidWidget'

test('acceptance 9: a row that is tapped on the widget is checked in the app after launch', async () => {
  const services = { ...createTestServices(), ...createAndroidContext() }
  const tableId = await seedTable(services, 'Gym bag', ['Towel', 'Shoes'])
  const widget = await addAndroidWidget(services, tableId)
  await widget.tapRow('Towel')

  await renderApp(services, `/table/${tableId}`)

  expect(await screen.findByRole('checkbox', { name: 'Towel' })).toBeChecked()
})
