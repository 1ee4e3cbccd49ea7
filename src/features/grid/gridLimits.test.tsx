import { act, fireEvent, screen } from '@testing-library/react-native'
import * as CheckboxModule from '@/components/ui/Checkbox'
import { blockDatabase } from '../../../test/blockDatabase'
import { createNumberedItems } from '../../../test/createNumberedItems'
import {
  changeCellText,
  getVisibleRows,
  renderTable,
  scrollGridTo,
} from '../../../test/gridHelpers'
import { pressButton, pressByRole } from '../../../test/renderApp'
import { readRows } from '../../../test/tableHelpers'
import { discardUnsavedText } from './editor/unsavedTextStore'

afterEach(() => act(() => discardUnsavedText(() => true)))

describe('a table of 2,000 rows', () => {
  test('mounts at most 60 rows', async () => {
    await renderTable(createNumberedItems(2000))

    expect(getVisibleRows().length).toBeLessThanOrEqual(60)
  })

  test('typing in row 40 and scrolling away changes only row 40', async () => {
    const { services, tableId } = await renderTable(createNumberedItems(2000))
    await scrollGridTo(35 * 48)
    await pressButton('Item: Item 40')

    await changeCellText('Changed')
    await scrollGridTo(200 * 48)
    await screen.findByLabelText('Item 201')
    await pressButton('Done')

    expect(await readRows(services, tableId)).toEqual(createNumberedItems(2000).with(39, 'Changed'))
  })

  test('a check renders no other row', async () => {
    const checkboxSpy = jest.spyOn(CheckboxModule, 'Checkbox')
    await renderTable(createNumberedItems(2000))
    checkboxSpy.mockClear()

    await pressByRole('checkbox', 'Item 2')

    expect(checkboxSpy.mock.calls.map(([props]) => props.isChecked)).toEqual([true])
  })

  test('refuses another row', async () => {
    await renderTable(createNumberedItems(2000))

    await pressButton('Add row')

    expect(screen.getByText('Row limit reached')).toBeOnTheScreen()
  })
})

test('a paste of 100,000 lines adds the rows that fit and reports the limit', async () => {
  const { services, tableId } = await renderTable(['Milk'])
  await pressButton('Add row')

  await changeCellText(createNumberedItems(100_000).join('\n'))
  await pressButton('Add 1,999 rows')

  expect(screen.getByText('Row limit reached')).toBeOnTheScreen()
  expect(await readRows(services, tableId)).toHaveLength(2000)
})

test('fifty taps made while their writes are pending give the expected checks', async () => {
  const { services, tableId } = await renderTable(createNumberedItems(3))
  const unblockDatabase = blockDatabase(services)

  for (let tapIndex = 0; tapIndex < 50; tapIndex++) {
    await fireEvent.press(screen.getByLabelText(`Item ${(tapIndex % 3) + 1}`))
  }
  await unblockDatabase()

  expect(await readRows(services, tableId)).toEqual(['Item 1*', 'Item 2*', 'Item 3'])
})

test('a double tap on the paste confirmation adds the rows once', async () => {
  const { services, tableId } = await renderTable([])
  await pressButton('Add row')
  await changeCellText('Milk\nEggs')
  const unblockDatabase = blockDatabase(services)

  await pressButton('Add 2 rows')
  await pressButton('Add 2 rows')
  await unblockDatabase()

  expect(await readRows(services, tableId)).toEqual(['Milk', 'Eggs'])
})

describe('on a full disk', () => {
  async function typeOnFullDisk(cellName) {
    const table = await renderTable(['Milk'])
    table.services.connection.isDiskFull = true
    await pressButton(cellName)
    await changeCellText('Oat milk')
    await pressButton('Done')
    return table
  }

  test('a check reverts and the user is told', async () => {
    const { services } = await renderTable(['Milk'])
    services.connection.isDiskFull = true

    await pressByRole('checkbox', 'Milk')

    expect(getVisibleRows()).toEqual(['Milk'])
    expect(screen.getByText('Couldn’t save your change. Try again.')).toBeOnTheScreen()
  })

  test('an edit reverts and a notice keeps the typed text', async () => {
    await typeOnFullDisk('Item: Milk')

    expect(getVisibleRows()).toEqual(['Milk'])
    expect(screen.getByText(/“Oat milk” isn’t saved/)).toBeOnTheScreen()
  })

  test.each([
    ['Item: Milk', ['Oat milk']],
    ['Add row', ['Milk', 'Oat milk']],
  ])('Retry saves the text typed after "%s"', async (cellName, expectedRows) => {
    const { services, tableId } = await typeOnFullDisk(cellName)
    services.connection.isDiskFull = false

    await pressButton('Retry')

    expect(await readRows(services, tableId)).toEqual(expectedRows)
  })
})
