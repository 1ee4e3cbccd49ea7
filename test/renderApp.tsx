import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { AppState, type AppStateStatus } from 'react-native'
import { ServicesContext } from '@/features/app/services'
import { NativeTimePicker } from '@/platform/timePicker/NativeTimePicker'
import { createFakes } from '../dev/fakes/createFakes'
import { createTestContext } from './createTestContext'
import { FakeFileService } from './FakeFileService'

export type TestServices = ReturnType<typeof createTestServices>

const appStateListeners = new Set<(status: AppStateStatus) => void>()

/** Creates a fresh install: real SQLite, a fake clock and fakes for the platform services. */
export function createTestServices() {
  return {
    ...createTestContext(),
    ...createFakes(),
    files: new FakeFileService(),
    TimePicker: NativeTimePicker,
  }
}

/** Advances the fake timers and renders the results. */
export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Lets pending database operations finish and renders their results. */
export function flushPendingWork() {
  return advanceTimers(0)
}

/** Launches the whole app at `location`. */
export async function renderApp(services: TestServices, location = '/') {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
  AppState.currentState = 'active'
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </ServicesContext>,
  )
  await flushPendingWork()
}

/** Closes the app and launches it again on the same database. */
export async function relaunchApp(services: TestServices, location = '/') {
  await screen.unmount()
  await renderApp(services, location)
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status
  await act(() => [...appStateListeners].forEach((listener) => listener(status)))
  await flushPendingWork()
}

export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }))
  await flushPendingWork()
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name)
}

export async function longPressByRole(role: string, name: string | RegExp) {
  await fireEvent(await screen.findByRole(role, { name }), 'longPress')
}

export async function changeFieldText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}
