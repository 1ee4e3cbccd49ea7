import { screen } from '@testing-library/react-native'
import { listLiveTables } from '@/db/tableRepository'
import { listSavedTemplates } from '@/db/templateRepository'
import {
  changeFieldText,
  createTestServices,
  longPressByRole,
  pressButton,
  pressByRole,
  renderApp,
  type TestServices,
} from '../../../test/renderApp'
import { readRows, seedTable } from '../../../test/tableHelpers'
import { saveTableAsTemplate } from './templateCommands'

let services: TestServices

beforeEach(() => {
  services = createTestServices()
})

async function readTemplateNames() {
  return (await listSavedTemplates(services.database)).map((template) => template.name)
}

test('a fresh install lists the eight built-in templates', async () => {
  await renderApp(services, '/templates')

  const cards = await screen.findAllByRole('button', { name: /, \d+ rows$/ })

  expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
    'Grocery, 28 rows',
    'Travel packing, 32 rows',
    'Emergency kit, 24 rows',
    'Weekly inspection, 20 rows',
    'Daycare bag, 14 rows',
    'Work bag, 12 rows',
    'Morning routine, 13 rows',
    'Closing up shop, 14 rows',
  ])
})

test('a template opens as a preview of its rows', async () => {
  await renderApp(services, '/templates')

  await pressButton('Weekly inspection, 20 rows')

  expect(await screen.findByText('Exit signs lit')).toBeOnTheScreen()
})

test('a previewed template starts a table with its name and column labels', async () => {
  await renderApp(services, '/template/weeklyInspection')

  await pressButton('Use this template')
  await pressButton('Create table')

  expect(await listLiveTables(services.database)).toMatchObject([
    { name: 'Weekly inspection', icon: 'wrench', categoryLabel: 'Area', itemLabel: 'Check' },
  ])
})

test('a link to a missing template shows "Template not found"', async () => {
  await renderApp(services, '/template/missing')

  expect(await screen.findByRole('heading', { name: 'Template not found' })).toBeOnTheScreen()
})

test('the long-press sheet of a table saves it as a template', async () => {
  await seedTable(services, 'Camping', ['Tent'])
  await renderApp(services)

  await longPressByRole('button', /^Camping/)
  await pressButton('Save as template')

  expect(await readTemplateNames()).toEqual(['Camping'])
})

describe('a saved template', () => {
  beforeEach(async () => {
    await saveTableAsTemplate(
      services,
      await seedTable(services, 'Camping', ['Sleep/Tent*', 'Stove']),
    )
  })

  async function chooseAction(name: string) {
    await renderApp(services, '/templates')
    await pressButton('More actions for Camping')
    await pressButton(name)
  }

  test('can be chosen in New table', async () => {
    await renderApp(services, '/new-table')

    await pressByRole('radio', 'Camping, 2 rows')
    await pressButton('Create table')

    const [, table] = await listLiveTables(services.database)
    expect(await readRows(services, table.id)).toEqual(['Sleep/Tent', 'Stove'])
  })

  test('shows its new name after renaming', async () => {
    await chooseAction('Rename')

    await changeFieldText('Name', 'Weekend camping')
    await pressButton('Save')

    expect(await screen.findByRole('button', { name: 'Weekend camping, 2 rows' })).toBeOnTheScreen()
  })

  test('keeps the typed name when renaming fails', async () => {
    await chooseAction('Rename')
    services.connection.isDiskFull = true

    await changeFieldText('Name', 'Weekend camping')
    await pressButton('Save')

    await screen.findByText('Couldn’t save your change. Try again.')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Weekend camping')
  })

  test.each([
    ['Delete', []],
    ['Cancel', ['Camping']],
  ])('answering the deletion prompt with %s leaves %j', async (buttonName, expectedNames) => {
    await chooseAction('Delete template')

    await pressButton(buttonName)

    expect(await readTemplateNames()).toEqual(expectedNames)
  })
})
