import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { deleteTable } from '@/features/tables/tableCommands'
import { playLightHaptic, playSuccessHaptic } from '@/platform/haptics'
import { getVisibleRows, pressMenuItem, renderTable } from '../../../test/gridHelpers'
import {
  advanceTimers,
  changeFieldText,
  flushPendingWork,
  longPressByRole,
  pressButton,
  pressByRole,
  relaunchApp,
} from '../../../test/renderApp'

jest.mock('@/platform/haptics')
beforeEach(() => jest.clearAllMocks())

const GROCERIES = ['Dairy/Milk', 'Bakery/Bread', 'Dairy/Eggs']

async function runRowAction(name, actionName) {
  await fireEvent(screen.getByRole('checkbox', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  })
  await flushPendingWork()
}

async function pressCategoryAction(name) {
  await longPressByRole('radio', 'Dairy, 2')
  await pressButton(name)
}

test('a filter and an ascending sort apply together', async () => {
  await renderTable(GROCERIES)

  await pressByRole('radio', 'Dairy, 2')
  await pressButton('Sort by Item')

  expect(getVisibleRows()).toEqual(['Eggs, Dairy', 'Milk, Dairy'])
})

test('acceptance 4: a filter and a descending sort apply together', async () => {
  // The manual order differs from the expected one.
  await renderTable(['Dairy/Eggs', 'Bakery/Bread', 'Dairy/Milk'])

  await pressByRole('radio', 'Dairy, 2')
  await pressButton('Sort by Item')
  await pressButton('Sort by Item, ascending')

  expect(getVisibleRows()).toEqual(['Milk, Dairy', 'Eggs, Dairy'])
})

test('checks, the filter and the sort order survive a relaunch', async () => {
  const { services, tableId } = await renderTable(GROCERIES)
  await pressByRole('checkbox', 'Milk, Dairy')
  await pressByRole('radio', 'Dairy, 2')
  await pressButton('Sort by Checked')

  await relaunchApp(services, `/table/${tableId}`)

  await waitFor(() => expect(getVisibleRows()).toEqual(['Eggs, Dairy', 'Milk, Dairy*']))
})

test('a check plays the light haptic', async () => {
  await renderTable(['Milk', 'Eggs'])

  await pressByRole('checkbox', 'Milk')

  expect(playLightHaptic).toHaveBeenCalledTimes(1)
})

test('the last check plays the success haptic', async () => {
  await renderTable(['Milk', 'Eggs*'])

  await pressByRole('checkbox', 'Milk')

  expect(playSuccessHaptic).toHaveBeenCalledTimes(1)
})

test('the last check shows "All done"', async () => {
  await renderTable(['Milk', 'Eggs*'])

  await pressByRole('checkbox', 'Milk')

  expect(screen.getByText('All done')).toBeOnTheScreen()
})

test.each([
  ['delete', ['Milk', 'Eggs']],
  ['moveUp', ['Bread', 'Milk', 'Eggs']],
  ['moveDown', ['Milk', 'Eggs', 'Bread']],
])('a screen reader can %s a row', async (actionName, expectedRows) => {
  await renderTable(['Milk', 'Bread', 'Eggs'])

  await runRowAction('Bread', actionName)

  expect(getVisibleRows()).toEqual(expectedRows)
})

test('a sorted table offers no way to move a row', async () => {
  await renderTable(['Milk'], { sortColumn: 'item' })

  expect(screen.queryByTestId('drag-handle')).toBeNull()
  expect(screen.getByRole('checkbox').props.accessibilityActions).toEqual([
    { name: 'delete', label: 'Delete' },
  ])
})

test('the snackbar undoes a deletion', async () => {
  await renderTable(['Milk*', 'Eggs'])
  await runRowAction('Milk', 'delete')

  await pressButton('Undo')

  expect(getVisibleRows()).toEqual(['Milk*', 'Eggs'])
})

test('"Clear all checks" unchecks every row', async () => {
  await renderTable(['Milk*', 'Eggs*'])

  await pressMenuItem('Clear all checks')

  expect(getVisibleRows()).toEqual(['Milk', 'Eggs'])
})

test('Undo restores the newest action first', async () => {
  await renderTable(['Milk*', 'Eggs*'])
  await runRowAction('Milk', 'delete')
  await pressMenuItem('Clear all checks')

  await pressButton('Undo last action')

  expect(getVisibleRows()).toEqual(['Eggs*'])
})

test.each(['', 'x'.repeat(21)])('rejects the column label "%s"', async (label) => {
  await renderTable(['Milk'])
  await pressMenuItem('Rename columns')

  await changeFieldText('Item', label)
  await pressButton('Save')

  expect(screen.getByText('Use 1 to 20 characters')).toBeOnTheScreen()
})

test.each([
  [300, ['Milk*', 'Eggs']],
  [1000, ['Eggs']],
])(
  'with checked rows hidden, %i ms after a check the rows are %j',
  async (elapsedMs, expectedRows) => {
    await renderTable(['Milk', 'Eggs'], { hideChecked: true })

    await pressByRole('checkbox', 'Milk')
    await advanceTimers(elapsedMs)

    expect(getVisibleRows()).toEqual(expectedRows)
  },
)

test('the footer counts the rows that the menu hides', async () => {
  await renderTable(['Milk*', 'Bread*', 'Eggs'])

  await pressButton('Table menu')
  await fireEvent.press(screen.getByText('Hide checked rows'))
  await pressButton('Close')

  expect(screen.getByText('2 checked')).toBeOnTheScreen()
})

test('Show reveals the hidden rows', async () => {
  await renderTable(['Milk*', 'Eggs'], { hideChecked: true })

  await pressButton('Show checked rows')

  expect(getVisibleRows()).toEqual(['Milk*', 'Eggs'])
})

test.each([
  ['Check all', ['Milk, Dairy*', 'Eggs, Dairy*', 'Tea*', 'Jam']],
  ['Uncheck all', ['Milk, Dairy', 'Eggs, Dairy', 'Tea*', 'Jam']],
])('"%s" on a chip changes only that category', async (actionName, expectedRows) => {
  await renderTable(['Dairy/Milk*', 'Dairy/Eggs', 'Tea*', 'Jam'])

  await pressCategoryAction(actionName)

  expect(getVisibleRows()).toEqual(expectedRows)
})

test('renaming a chip renames its category in every row', async () => {
  await renderTable(GROCERIES)

  await pressCategoryAction('Rename')
  await changeFieldText('Name', 'Chilled')
  await pressButton('Save')

  expect(getVisibleRows()).toEqual(['Milk, Chilled', 'Bread, Bakery', 'Eggs, Chilled'])
})

test('shows "Table removed" when the open table is deleted elsewhere', async () => {
  const { services, tableId } = await renderTable(['Milk'])

  await act(() => deleteTable(services, tableId))

  expect(await screen.findByText('Table removed')).toBeOnTheScreen()
})
