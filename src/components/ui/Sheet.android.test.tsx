import { act } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { renderWithOverlays } from '../../../test/renderWithOverlays'
import { Sheet } from './Sheet'
import { Text } from './Text'

test.each([
  ['closes an open sheet', true, 1],
  ['ignores a closed sheet', false, 0],
])('the back button %s', async (_description, isOpen, expectedCallCount) => {
  const onClose = jest.fn()
  await renderWithOverlays(
    <Sheet isOpen={isOpen} title="Export" onClose={onClose}>
      <Text>CSV</Text>
    </Sheet>,
  )

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'))

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount)
})
