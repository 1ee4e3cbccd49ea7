import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { updateSettings } from '@/features/app/updateSettings'
import {
  createTestServices,
  flushPendingWork,
  pressButton,
  renderApp,
  setAppState,
  type TestServices,
} from '../../../test/renderApp'
import { createSyncDevice, FILE_NAME, syncDevices } from '../../../test/sync/syncDevice'
import { seedTable } from '../../../test/tableHelpers'

const SIGN_IN_MESSAGE = 'Sign in to your cloud account in system settings'

let services: TestServices

// Testing Library recognizes neither the role nor the state of Android's switch.
function getSyncSwitch() {
  return screen.getByLabelText(/^Sync with (iCloud Drive|a cloud folder)$/)
}

function expectSwitchValue(expected: boolean) {
  expect(getSyncSwitch()).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', expected)
}

async function setSyncSwitch(value: boolean) {
  await fireEvent(getSyncSwitch(), 'valueChange', value)
  await flushPendingWork()
}

async function sendRemoteTable(name: string) {
  const otherDevice = await createSyncDevice('b', services.driveProvider.drive)
  await seedTable(otherDevice, name)
  await syncDevices(otherDevice)
}

beforeEach(async () => {
  services = createTestServices()
  await seedTable(services, 'Groceries', ['Milk'])
})

test('acceptance 12: without a cloud account the switch reverts and asks to sign in', async () => {
  services.driveProvider.drive.mode = 'refuse'
  await renderApp(services, '/settings')

  await setSyncSwitch(true)

  expectSwitchValue(false)
  expect(screen.getByRole('alert')).toHaveTextContent(SIGN_IN_MESSAGE)
})

test('a fresh install makes no drive call', async () => {
  await renderApp(services, '/settings')

  expect(services.driveProvider.drive.operations).toEqual([])
})

test('turning sync on shows the time of the first sync', async () => {
  await renderApp(services, '/settings')

  await setSyncSwitch(true)

  expect(await screen.findByText('Up to date · last synced 06:00')).toBeOnTheScreen()
})

test('Settings shows the directory that the user picked', async () => {
  services.driveProvider.kind = 'directory'
  await renderApp(services, '/settings')

  await setSyncSwitch(true)

  expect(screen.getByRole('button', { name: 'Folder, Documents/Retick' })).toBeOnTheScreen()
})

describe('with sync on', () => {
  beforeEach(() => updateSettings(services, { syncEnabled: true }))

  test('a table from another device appears on return to the foreground', async () => {
    await renderApp(services)
    await sendRemoteTable('Gym bag')

    await setAppState('active')

    expect(await screen.findByRole('button', { name: /^Gym bag/ })).toBeOnTheScreen()
  })

  test('the pill of a failed sync opens its explanation', async () => {
    services.network.setConnected(false)
    await renderApp(services)

    await pressButton('Offline, Open sync settings')

    expect(await screen.findByRole('alert')).toHaveTextContent(/^You’re offline/)
  })

  test('the pill shows Synced when the connection returns', async () => {
    services.network.setConnected(false)
    await renderApp(services)

    await act(() => services.network.setConnected(true))

    expect(await screen.findByRole('button', { name: 'Synced, Sync now' })).toBeOnTheScreen()
  })

  test('Sync now turns the switch off if the user has signed out', async () => {
    await renderApp(services, '/settings')
    services.driveProvider.drive.mode = 'refuse'

    await pressButton('Sync now')

    expectSwitchValue(false)
    expect(screen.getByRole('alert')).toHaveTextContent(SIGN_IN_MESSAGE)
  })

  test('the copy of a corrupt file can be exported', async () => {
    services.driveProvider.drive.setText(FILE_NAME, '{"format":"ret')
    await renderApp(services, '/settings')

    await pressButton(/^Export damaged sync file/)

    expect(services.files.sharedFiles).toMatchObject([{ text: '{"format":"ret' }])
  })
})
