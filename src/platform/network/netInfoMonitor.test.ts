import NetInfo from '@react-native-community/netinfo'
import { createNetInfoMonitor } from './netInfoMonitor'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
)

const netInfo = jest.mocked(NetInfo)

test('the reachability requests of NetInfo are turned off', () => {
  createNetInfoMonitor()

  const [configuration] = netInfo.configure.mock.lastCall
  expect(configuration.reachabilityShouldRun()).toBe(false)
})

test.each([
  [true, true],
  [false, false],
  [null, true],
])('the NetInfo state isConnected=%s reads as %s', async (isConnected, expected) => {
  netInfo.fetch.mockResolvedValue({ isConnected })

  expect(await createNetInfoMonitor().isConnected()).toBe(expected)
})

test.each([
  [true, 1],
  [false, 0],
])('an event with isConnected=%s calls the listener %i times', (isConnected, expectedCount) => {
  const listener = jest.fn()
  createNetInfoMonitor().subscribeToConnection(listener)

  const [emitState] = netInfo.addEventListener.mock.lastCall
  emitState({ isConnected })

  expect(listener).toHaveBeenCalledTimes(expectedCount)
})
