import { readFileSync } from 'node:fs'
import { FakeCloudDrive } from '../../../test/FakeCloudDrive'
import { createSyncDevice, readDocuments, syncDevices } from '../../../test/sync/syncDevice'
import { readRows } from '../../../test/tableHelpers'

// Users' drives hold files like this one, so the fixture never changes.
const text = readFileSync(require.resolve('../../../test/fixtures/syncFileVersion1.json'), 'utf8')
const { table, rows } = JSON.parse(text)

async function receiveFixture() {
  const drive = new FakeCloudDrive()
  drive.setText(`retick-table-${table.id}.json`, text)
  const device = await createSyncDevice('a', drive)
  await syncDevices(device)
  return device
}

test('every field of a version 1 file reaches the database', async () => {
  expect(await readDocuments(await receiveFixture())).toEqual([{ table, rows }])
})

test('a version 1 file shows its live rows and current checks', async () => {
  expect(await readRows(await receiveFixture(), table.id)).toEqual(['Front/Sun hat 👒*', '水筒'])
})
