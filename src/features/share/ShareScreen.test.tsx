import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { updateSettings } from '@/features/app/updateSettings'
import { deleteTable } from '@/features/tables/tableCommands'
import { blockDatabase } from '../../../test/blockDatabase'
import { createNumberedItems } from '../../../test/createNumberedItems'
import {
  changeFieldText,
  createTestServices,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp'
import { readRows, seedTable } from '../../../test/tableHelpers'

/** Launches the app with a share. "Groceries" is the default table and has `rows`. */
async function launchWithShare(text: string, rows: string[] = []) {
  const services = createTestServices()
  const gymBagId = await seedTable(services, 'Gym bag')
  const groceriesId = await seedTable(services, 'Groceries', rows)
  await updateSettings(services, { defaultInputTableId: groceriesId })
  services.shareReceiver.shareText(text)
  await renderApp(services)
  await screen.findByRole('heading', { name: 'Add to a table' })
  return { services, gymBagId, groceriesId }
}

async function editText(text: string) {
  await pressButton('Edit text')
  await changeFieldText('Shared text', text)
}

test('a share that launches the app selects the default table', async () => {
  await launchWithShare('Milk')

  expect(await screen.findByRole('radio', { name: 'Groceries, Default' })).toBeChecked()
})

test('adds the lines to the chosen table', async () => {
  const { services, gymBagId } = await launchWithShare('Towel\n\n- Shoes')

  await pressByRole('radio', 'Gym bag')
  await pressButton('Add 2 rows to Gym bag')

  expect(await readRows(services, gymBagId)).toEqual(['Towel', 'Shoes'])
})

test('confirms what was added', async () => {
  await launchWithShare('Milk\nBread')

  await pressButton('Add 2 rows to Groceries')

  expect(screen.getByText('Added 2 rows to Groceries')).toBeOnTheScreen()
})

test('a double tap adds the rows once', async () => {
  const { services, groceriesId } = await launchWithShare('Milk')
  const button = screen.getByRole('button', { name: 'Add 1 row to Groceries' })
  const unblockDatabase = blockDatabase(services)

  await fireEvent.press(button)
  await fireEvent.press(button)
  await unblockDatabase()

  expect(await readRows(services, groceriesId)).toEqual(['Milk'])
})

test('adds the text as edited', async () => {
  const { services, groceriesId } = await launchWithShare('Shopping list\nMilk')

  await editText('Oat milk')
  await pressButton('Add 1 row to Groceries')

  expect(await readRows(services, groceriesId)).toEqual(['Oat milk'])
})

test('Cancel asks before it discards an edit', async () => {
  await launchWithShare('Milk')

  await editText('Oat milk')
  await pressButton('Cancel')

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen()
})

test('a cancelled share is not offered again', async () => {
  await launchWithShare('Milk')
  await pressButton('Cancel')

  await act(() => router.navigate('/share'))

  expect(await screen.findByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen()
})

test('a second share replaces the first', async () => {
  const { services, groceriesId } = await launchWithShare('Milk')

  await act(() => services.shareReceiver.shareText('Rice\nBeans'))
  await pressButton('Add 2 rows to Groceries')

  expect(await readRows(services, groceriesId)).toEqual(['Rice', 'Beans'])
})

test('a fresh install creates its first table from a share', async () => {
  const services = createTestServices()
  await renderApp(services)

  await act(() => services.shareReceiver.shareText('Passport'))
  await pressButton('Add to a new table')
  await changeFieldText('Name', 'Trip')
  await pressButton('Create and add')

  expect(await screen.findByText('Added 1 row to Trip')).toBeOnTheScreen()
})

test.each(['', ' \n\n', '-\n[ ]'])('says that %j has nothing to add', async (text) => {
  await launchWithShare(text)

  expect(screen.getByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen()
})

test('says beforehand how many of 100,000 lines fit', async () => {
  await launchWithShare(createNumberedItems(100_000).join('\n'), ['Eggs'])

  expect(
    screen.getByText('Only the first 1,999 of 100,000 rows fit in this table.'),
  ).toBeOnTheScreen()
})

test('says "Row limit reached" after adding only what fits', async () => {
  await launchWithShare('Milk\nBread', createNumberedItems(1999))

  await pressButton('Add 1 row to Groceries')

  expect(screen.getByText('Row limit reached. Added 1 of 2 rows.')).toBeOnTheScreen()
})

test('a full table cannot be added to', async () => {
  await launchWithShare('Milk', createNumberedItems(2000))

  expect(screen.getByRole('button', { name: 'Choose another table' })).toBeDisabled()
})

test('says that a 5 MB line will be shortened', async () => {
  await launchWithShare('a'.repeat(5_000_000))

  expect(screen.getByText('1 row is too long and will be shortened.')).toBeOnTheScreen()
})

test('a selected table that is deleted meanwhile cannot be added to', async () => {
  const { services, groceriesId } = await launchWithShare('Milk')

  await act(() => deleteTable(services, groceriesId))

  expect(await screen.findByRole('button', { name: 'Choose a table' })).toBeDisabled()
})

test('a failed save can be retried', async () => {
  const { services, groceriesId } = await launchWithShare('Milk')
  services.connection.isDiskFull = true
  await pressButton('Add 1 row to Groceries')
  await screen.findByText('Couldn’t save your change. Try again.')

  services.connection.isDiskFull = false
  await pressButton('Add 1 row to Groceries')

  expect(await readRows(services, groceriesId)).toEqual(['Milk'])
})
