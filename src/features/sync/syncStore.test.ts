import { readSettings } from '@/db/settingsRepository'
import { CloudDriveError, PickerCanceledError } from '@/platform/cloudDrive/CloudDrive'
import { FakeCloudDrive } from '../../../test/FakeCloudDrive'
import { createSyncDevice } from '../../../test/sync/syncDevice'
import { createSyncStore } from './syncStore'

async function turnSyncOnWithoutAccess(accessError: Error) {
  const device = await createSyncDevice('a', new FakeCloudDrive())
  const { getState } = createSyncStore(device)
  await getState().turnSyncOff()
  jest.spyOn(device.driveProvider, 'requestAccess').mockRejectedValue(accessError)
  await getState().turnSyncOn()
  return { state: getState(), settings: await readSettings(device.database) }
}

describe.each([
  ['a refusal', new CloudDriveError('refused'), 'refused'],
  ['a canceled picker', new PickerCanceledError(), null],
])('after %s', (_description, accessError, expectedErrorCode) => {
  test('sync stays off', async () => {
    const { settings } = await turnSyncOnWithoutAccess(accessError)

    expect(settings.syncEnabled).toBe(false)
  })

  test(`the error code is ${expectedErrorCode}`, async () => {
    const { state } = await turnSyncOnWithoutAccess(accessError)

    expect(state.errorCode).toBe(expectedErrorCode)
  })
})
