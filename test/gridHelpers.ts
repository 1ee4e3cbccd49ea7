import { fireEvent, screen } from '@testing-library/react-native'
import type { NewTable } from '@/features/tables/tableCommands'
import { createTestServices, flushPendingWork, pressButton, renderApp } from './renderApp'
import { seedTable } from './tableHelpers'

/** Launches the app on the screen of a new table named Groceries. */
export async function renderTable(rows: string[], values: Partial<NewTable> = {}) {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Groceries', rows, values)
  await renderApp(services, `/table/${tableId}`)
  await screen.findByRole('button', { name: 'Table menu' })
  return { services, tableId }
}

/** FlashList renders recycled cells in any order, and gives each one its `index`. */
function getCellIndex(element): number {
  return element.props.index ?? getCellIndex(element.parent)
}

/** Returns the spoken label of each mounted row from top to bottom, with `*` if it is checked. */
export function getVisibleRows() {
  return screen
    .queryAllByRole('checkbox')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => `${props.accessibilityLabel}${props.accessibilityState.checked ? '*' : ''}`)
}

export function getCellInput() {
  return screen.getByDisplayValue(/.*/)
}

export async function changeCellText(text: string) {
  await fireEvent.changeText(getCellInput(), text)
  await flushPendingWork()
}

export async function pressReturn() {
  await fireEvent(getCellInput(), 'submitEditing')
  await flushPendingWork()
}

export async function pressMenuItem(name: string | RegExp) {
  await pressButton('Table menu')
  await pressButton(name)
}

export async function scrollGridTo(offset: number) {
  await fireEvent.scroll(screen.getByTestId('grid-list'), {
    nativeEvent: { contentOffset: { y: offset } },
  })
  await flushPendingWork()
}
