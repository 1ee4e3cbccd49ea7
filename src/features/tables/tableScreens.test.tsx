import { fireEvent, screen } from '@testing-library/react-native'
import { listLiveTables } from '@/db/tableRepository'
import { blockDatabase } from '../../../test/blockDatabase'
import {
  changeFieldText,
  createTestServices,
  longPressByRole,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
  type TestServices,
} from '../../../test/renderApp'
import { createDailySchedule, seedTable } from '../../../test/tableHelpers'

let services: TestServices

beforeEach(() => {
  services = createTestServices()
})

describe('New table', () => {
  beforeEach(async () => {
    await renderApp(services)
    await pressButton('Blank table')
  })

  test('acceptance 1: a created table appears on Tables with a count of 0/0', async () => {
    await changeFieldText('Table name', 'Gym bag')
    await pressByRole('radio', 'Dumbbell')
    await pressButton('Create table')
    await pressButton('Back')

    expect(await screen.findByRole('button', { name: /^Gym bag/ })).toHaveTextContent(/0\/0/)
    expect(await listLiveTables(services.database)).toMatchObject([
      { name: 'Gym bag', icon: 'dumbbell' },
    ])
  })

  test('rejects a blank name', async () => {
    await pressButton('Create table')

    expect(screen.getByRole('alert')).toHaveTextContent('Name required')
  })

  test('a double tap creates one table', async () => {
    await changeFieldText('Table name', 'Gym bag')
    const button = screen.getByRole('button', { name: 'Create table' })
    const unblockDatabase = blockDatabase(services)

    await fireEvent.press(button)
    await fireEvent.press(button)
    await unblockDatabase()

    expect(await listLiveTables(services.database)).toHaveLength(1)
  })

  test('a template provides the name, icon and color', async () => {
    await pressByRole('radio', /^Grocery/)
    await pressButton('Create table')

    expect(await listLiveTables(services.database)).toMatchObject([
      { name: 'Grocery', icon: 'cart', color: 'green' },
    ])
  })

  test('changing the template keeps what the user entered', async () => {
    await changeFieldText('Table name', 'Lisbon')
    await pressByRole('radio', 'Teal')
    await pressByRole('radio', /^Grocery/)
    await pressByRole('radio', /^Travel packing/)
    await pressButton('Create table')

    expect(await listLiveTables(services.database)).toMatchObject([
      { name: 'Lisbon', icon: 'bag-suitcase', color: 'teal' },
    ])
  })

  test('shows an icon from the full picker as selected', async () => {
    await pressButton('More icons')
    await pressByRole('radio', 'Camera')

    expect(screen.getByRole('radio', { name: 'Camera' })).toBeChecked()
  })

  test('a failed save is reported and keeps the name', async () => {
    await changeFieldText('Table name', 'Gym bag')
    services.connection.isDiskFull = true

    await pressButton('Create table')

    expect(screen.getByRole('status')).toHaveTextContent('Couldn’t save your change. Try again.')
    expect(screen.getByLabelText('Table name')).toHaveDisplayValue('Gym bag')
  })

  test.each([
    ['Keep editing', 'New table'],
    ['Discard', 'No tables yet'],
  ])('canceling with a typed name, then "%s", shows "%s"', async (answer, expectedHeading) => {
    await changeFieldText('Table name', 'Gym bag')

    await pressButton('Cancel')
    await pressButton(answer)

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
  })
})

describe('Tables', () => {
  beforeEach(async () => {
    await seedTable(services, 'Gym bag', ['Towel*', 'Shoes', 'Lock'])
    await renderApp(services)
  })

  async function selectAction(name: string) {
    await longPressByRole('button', /^Gym bag/)
    await pressButton(name)
  }

  test('a table without a schedule previews its unchecked items', async () => {
    expect(await screen.findByText('Shoes, Lock')).toBeOnTheScreen()
  })

  test('a table with a schedule shows it', async () => {
    await seedTable(services, 'Daycare bag', [], { schedule: createDailySchedule('05:00') })

    await relaunchApp(services)

    expect(await screen.findByText(/^Daily 05:00/)).toBeOnTheScreen()
  })

  test('a screen reader action opens the long-press sheet', async () => {
    const card = await screen.findByRole('button', { name: 'Gym bag, 1 of 3 checked' })

    await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } })

    expect(screen.getByRole('button', { name: 'Delete table' })).toBeOnTheScreen()
  })

  test('renames a table', async () => {
    await selectAction('Rename')
    await changeFieldText('Name', 'Pool bag')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Pool bag, 1 of 3 checked' })).toBeOnTheScreen()
  })

  test('changes the icon', async () => {
    await selectAction('Change icon')
    await pressByRole('radio', 'Tent')
    await pressButton('Save')

    expect(await listLiveTables(services.database)).toMatchObject([
      { name: 'Gym bag', icon: 'tent' },
    ])
  })

  test('duplicates a table', async () => {
    await selectAction('Duplicate')

    expect(screen.getByRole('button', { name: 'Gym bag copy, 1 of 3 checked' })).toBeOnTheScreen()
  })

  test('deleting the last table shows the empty state', async () => {
    await selectAction('Delete table')

    expect(screen.getByRole('heading', { name: 'No tables yet' })).toBeOnTheScreen()
  })

  test('Undo restores a deleted table', async () => {
    await selectAction('Delete table')
    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'Gym bag, 1 of 3 checked' })).toBeOnTheScreen()
  })
})
