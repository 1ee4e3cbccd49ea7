import { renderHook } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import { ServicesContext } from '@/features/app/services'
import { createTestServices } from '../../../test/renderApp'
import { seedTable, setItemChecked } from '../../../test/tableHelpers'
import { useWidgetPublisher } from './useWidgetPublisher'

async function mountPublisher() {
  const services = createTestServices()
  const tableId = await seedTable(services, 'Bag', ['x', 'y'])
  const checkedCounts: number[] = []
  services.widgetHost.container.subscribe(({ tables }) =>
    checkedCounts.push(tables[0].checkedCount),
  )
  AppState.currentState = 'active'
  await renderHook(useWidgetPublisher, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  await jest.advanceTimersByTimeAsync(2000)
  return { checkedCounts, checkItem: (item: string) => setItemChecked(services, tableId, item) }
}

function emitAppState(status: AppStateStatus) {
  AppState.currentState = status
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status)
}

test('publishes after launch', async () => {
  const { checkedCounts } = await mountPublisher()

  expect(checkedCounts).toEqual([0])
})

test('publishes consecutive checks once', async () => {
  const { checkedCounts, checkItem } = await mountPublisher()

  await checkItem('x')
  await jest.advanceTimersByTimeAsync(1999)
  await checkItem('y')
  await jest.advanceTimersByTimeAsync(2000)

  expect(checkedCounts).toEqual([0, 2])
})

test('publishes a pending change when the app goes to the background', async () => {
  const { checkedCounts, checkItem } = await mountPublisher()
  await checkItem('x')

  emitAppState('background')
  await jest.advanceTimersByTimeAsync(0)

  expect(checkedCounts).toEqual([0, 1])
})

test('publishes a change made in the background without a delay', async () => {
  const { checkedCounts, checkItem } = await mountPublisher()
  emitAppState('background')

  await checkItem('x')
  await jest.advanceTimersByTimeAsync(0)

  expect(checkedCounts).toEqual([0, 1])
})
