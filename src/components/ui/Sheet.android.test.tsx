import '@/i18n'
import { act, render } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { OverlayProvider } from './OverlayProvider'
import { Sheet } from './Sheet'
import { Text } from './Text'

test.each([
  ['closes an open sheet', true, 1],
  ['ignores a closed sheet', false, 0],
])('the back button %s', async (_description, isOpen, expectedCallCount) => {
  const onClose = jest.fn()
  await render(
    <Sheet isOpen={isOpen} title="Export" onClose={onClose}>
      <Text>CSV</Text>
    </Sheet>,
    { wrapper: OverlayProvider },
  )

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'))

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount)
})
