import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Clipboard from 'expo-clipboard'
import {
  changeCellText,
  getCellInput,
  getVisibleRows,
  pressReturn,
  renderTable,
} from '../../../test/gridHelpers'
import { flushPendingWork, pressButton, pressByRole, setAppState } from '../../../test/renderApp'
import { createDailySchedule, findRowId, readRows } from '../../../test/tableHelpers'
import { deleteRow, setCellText } from './rowCommands'

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }))

async function editMilk(text = 'Oat milk') {
  const table = await renderTable(['Dairy/Milk', 'Eggs*'], { schedule: createDailySchedule() })
  await pressButton('Item: Milk')
  await changeCellText(text)
  return { ...table, rowId: await findRowId(table.services, table.tableId, 'Milk') }
}

test('acceptance 2: Return stores the row and opens an empty Item cell below it', async () => {
  const { services, tableId } = await renderTable([])
  await pressButton('Add row')

  for (const item of ['Towel', 'Shoes']) {
    await changeCellText(item)
    await pressReturn()
  }

  expect(await readRows(services, tableId)).toEqual(['Towel', 'Shoes'])
  expect(getVisibleRows()).toEqual(['Towel', 'Shoes', 'Empty'])
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('')
})

test('a paste of several lines asks for confirmation', async () => {
  await renderTable([])
  await pressButton('Add row')

  await changeCellText('Milk\n\nEggs\n- Bread')

  expect(screen.getByRole('heading', { name: 'Add 3 rows?' })).toBeOnTheScreen()
})

test('acceptance 3: a confirmed paste adds one row for each line', async () => {
  await renderTable([])
  await pressButton('Add row')

  await changeCellText('Milk\n\nEggs\n- Bread')
  await pressButton('Add 3 rows')

  expect(getVisibleRows()).toEqual(['Milk', 'Eggs', 'Bread'])
})

test('Return on an empty draft row ends editing', async () => {
  await renderTable(['Milk'])
  await pressButton('Add row')

  await pressReturn()

  expect(getVisibleRows()).toEqual(['Milk'])
})

test('characters that reach the input before it moves go to the next row', async () => {
  const { services, tableId } = await renderTable([])
  await pressButton('Add row')
  const { onChangeText, onSubmitEditing } = getCellInput().props

  await act(() => {
    onChangeText('Towel')
    onSubmitEditing()
    onChangeText('TowelH')
    onChangeText('TowelHat')
    onSubmitEditing()
  })
  await flushPendingWork()

  expect(await readRows(services, tableId)).toEqual(['Towel', 'Hat'])
})

test.each([
  ['on blur', () => fireEvent(getCellInput(), 'blur')],
  ['on Done', () => pressButton('Done')],
  ['on leaving the screen', () => pressButton('Back')],
  ['when the app goes to the background', () => setAppState('background')],
])('saves typed text %s', async (_title, leaveCell) => {
  const { services, tableId } = await editMilk()

  await leaveCell()
  await flushPendingWork()

  expect(await readRows(services, tableId)).toEqual(['Dairy/Oat milk', 'Eggs*'])
})

test.each([
  ['a reset', ({ services }) => services.clock.setLocalTime('2027-03-02T05:00')],
  [
    'a remote edit',
    ({ services, ...cell }) => setCellText(services, { ...cell, column: 'item', text: 'Cream' }),
  ],
])('%s keeps the typed text', async (_title, changeTable) => {
  const table = await editMilk()

  await act(() => changeTable(table))
  await flushPendingWork()

  expect(getCellInput()).toHaveDisplayValue('Oat milk')
})

test('text typed into a row that was deleted meanwhile becomes a new row', async () => {
  const { services, tableId, rowId } = await editMilk()
  await act(() => deleteRow(services, { tableId, rowId }))

  await pressButton('Done')

  expect(await readRows(services, tableId)).toEqual(['Eggs*', 'Dairy/Oat milk'])
})

test.each([
  [['Switch column'], 'Dairy'],
  [['Next row'], 'Eggs'],
  [['Next row', 'Previous row'], 'Oat milk'],
])('the toolbar buttons %j move the editor to "%s"', async (buttonNames, expectedText) => {
  await editMilk()

  for (const name of buttonNames) await pressButton(name)

  expect(getCellInput()).toHaveDisplayValue(expectedText)
})

test('the toolbar deletes the edited row', async () => {
  await editMilk()

  await pressButton('Delete row')

  expect(getVisibleRows()).toEqual(['Eggs*'])
})

test.each([
  ['Add 2 rows', ['Oat milk, Dairy', 'Tea', 'Jam, Pantry', 'Eggs*']],
  ['Cancel', ['Oat milk, Dairy', 'Eggs*']],
])('a paste keeps the text of the cell after "%s"', async (buttonName, expectedRows) => {
  Clipboard.getStringAsync.mockResolvedValue('Tea\nPantry\tJam')
  await editMilk()

  await pressButton('Paste')
  await pressButton(buttonName)

  expect(getVisibleRows()).toEqual(expectedRows)
})

test('a row added under a filter gets that category', async () => {
  await renderTable(['Dairy/Milk', 'Bakery/Bread'])
  await pressByRole('radio', 'Dairy, 1')

  await pressButton('Add row')
  await changeCellText('Butter')
  await pressButton('Done')

  expect(getVisibleRows()).toEqual(['Milk, Dairy', 'Butter, Dairy'])
})

test('a draft row whose category is erased is not stored', async () => {
  const { services, tableId } = await renderTable(['Dairy/Milk'])
  await pressByRole('radio', 'Dairy, 1')
  await pressButton('Add row')
  await pressButton('Switch column')

  await changeCellText('')
  await pressButton('Done')

  expect(await readRows(services, tableId)).toEqual(['Dairy/Milk'])
})

test('warns while the text of a cell exceeds its limit', async () => {
  await editMilk('x'.repeat(510))

  expect(screen.getByText('510 of 500 characters. The rest won’t be saved.')).toBeOnTheScreen()
})

test('shortens a pasted line of 5 MB at once and reports it', async () => {
  await editMilk('x'.repeat(5_000_000))

  expect(getCellInput().props.value).toHaveLength(500)
  expect(screen.getByText('Shortened to 500 characters')).toBeOnTheScreen()
})
