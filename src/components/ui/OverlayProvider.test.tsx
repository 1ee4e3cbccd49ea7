import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderWithOverlays } from '../../../test/renderWithOverlays'
import { Button } from './Button'
import { NameSheet } from './NameSheet'
import { Sheet } from './Sheet'
import { showSnackbar } from './snackbarStore'
import { Text } from './Text'

function ScreenWithSheet({ isOpen = true, onClose = jest.fn() }) {
  return (
    <>
      <Button label="Add row" onPress={jest.fn()} />
      <Sheet isOpen={isOpen} title="Export" onClose={onClose}>
        <Text>CSV</Text>
      </Sheet>
    </>
  )
}

describe('sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await renderWithOverlays(<ScreenWithSheet />)

    expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add row' })).toBeNull()
  })

  test('takes the screen reader focus', async () => {
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear()

    await renderWithOverlays(<ScreenWithSheet />)

    expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toMatchObject([
      [{ props: { children: 'Export' } }, 'focus'],
    ])
  })

  test('exposes the screen again after closing', async () => {
    await renderWithOverlays(<ScreenWithSheet />)

    await screen.rerender(<ScreenWithSheet isOpen={false} />)

    expect(screen.getByRole('button', { name: 'Add row' })).toBeOnTheScreen()
  })

  test.each([
    ['press', 'Close'],
    ['accessibilityEscape', 'Export'],
  ])('closes on the %s event of "%s"', async (eventName, label) => {
    const onClose = jest.fn()
    await renderWithOverlays(<ScreenWithSheet onClose={onClose} />)

    await fireEvent(screen.getByLabelText(label), eventName)

    expect(onClose).toHaveBeenCalledTimes(1)
  })
})

describe('name sheet', () => {
  async function submitName(name: string) {
    const onSubmit = jest.fn()
    await renderWithOverlays(
      <NameSheet
        isOpen
        title="Rename"
        initialName="Gym bag"
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    )
    await fireEvent.changeText(screen.getByLabelText('Name'), name)
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }))
    return onSubmit
  }

  test('submits the trimmed name', async () => {
    const onSubmit = await submitName(' Pool bag ')

    expect(onSubmit.mock.calls).toEqual([['Pool bag']])
  })

  test('rejects a blank name', async () => {
    const onSubmit = await submitName(' ')

    expect(screen.getByRole('alert')).toHaveTextContent('Name required')
    expect(onSubmit).not.toHaveBeenCalled()
  })
})

describe('snackbar', () => {
  beforeEach(() => renderWithOverlays(<ScreenWithSheet isOpen={false} />))

  test.each([
    [7999, 1],
    [8000, 0],
  ])('after %i ms, %i is visible', async (elapsedMs, expectedCount) => {
    await act(() => showSnackbar({ message: 'Copied' }))

    await act(() => jest.advanceTimersByTime(elapsedMs))

    expect(screen.queryAllByText('Copied')).toHaveLength(expectedCount)
  })

  test('restarts its timeout for a repeated message', async () => {
    await act(() => showSnackbar({ message: 'Copied' }))
    await act(() => jest.advanceTimersByTime(7000))

    await act(() => showSnackbar({ message: 'Copied' }))
    await act(() => jest.advanceTimersByTime(7000))

    expect(screen.getByText('Copied')).toBeOnTheScreen()
  })

  test('is announced', async () => {
    await act(() => showSnackbar({ message: 'Deleted “Milk”' }))

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Deleted “Milk”',
      { queue: true },
    )
  })

  test('is replaced by a message that its action shows', async () => {
    const action = { label: 'Undo', onPress: () => showSnackbar({ message: 'Restored' }) }
    await act(() => showSnackbar({ message: 'Deleted', action }))

    await fireEvent.press(screen.getByRole('button', { name: 'Undo' }))

    expect(screen.getByRole('status')).toHaveTextContent('Restored')
  })
})
