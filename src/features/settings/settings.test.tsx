import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { readSettings } from '@/db/settingsRepository'
import {
  createTestServices,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from '../../../test/renderApp'
import { seedTable } from '../../../test/tableHelpers'

test('choosing a default table stores its id', async () => {
  const services = createTestServices()
  await seedTable(services, 'Gym bag')
  const groceriesId = await seedTable(services, 'Groceries')
  await renderApp(services, '/settings')

  await pressButton('Default table, Gym bag')
  await pressByRole('radio', 'Groceries')

  expect(await readSettings(services.database)).toMatchObject({ defaultInputTableId: groceriesId })
})

test('the default table screen offers a new table when there is none', async () => {
  await renderApp(createTestServices(), '/settings')

  await pressButton('Default table, None')

  expect(await screen.findByRole('button', { name: 'New table' })).toBeOnTheScreen()
})

test('the chosen appearance is kept after a relaunch', async () => {
  const services = createTestServices()
  await renderApp(services, '/settings')

  await pressByRole('radio', 'Dark')
  await relaunchApp(services, '/settings')

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked()
})

test('a setting that cannot be saved is reported', async () => {
  const services = createTestServices()
  await renderApp(services, '/settings')
  services.connection.isDiskFull = true

  await pressByRole('radio', 'Dark')

  expect(screen.getByText('Couldn’t save your change. Try again.')).toBeOnTheScreen()
})

test('the help screen has the topics of its platform', async () => {
  const expectedHeadings =
    Platform.OS === 'ios'
      ? [
          'Widgets, Siri and sharing',
          'Check from the Home Screen',
          'See progress on the Lock Screen',
          'Add a row with Siri',
          'Share from another app',
        ]
      : [
          'Widgets, voice and sharing',
          'Check from the Home Screen',
          'Add a row by voice',
          'Share from another app',
        ]
  await renderApp(createTestServices(), '/settings')

  await pressButton(/^Widgets/)

  expect(screen.getAllByRole('heading').flatMap((heading) => heading.children)).toEqual(
    expectedHeadings,
  )
})
