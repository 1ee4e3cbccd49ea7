import { readFileSync } from 'node:fs'
import { restoreHistoryEntries } from '@/features/history/historyCommands'
import { createTestContext } from '../../../test/createTestContext'
import { readRows } from '../../../test/tableHelpers'
import { listHistoryEntries } from '../historyRepository'
import { readSettings } from '../settingsRepository'
import { findTable } from '../tableRepository'
import { listSavedTemplates } from '../templateRepository'

const TABLE_ID = 'a-000001'

describe.each([4, 6])('a database of schema version %i', (version) => {
  let context

  beforeEach(async () => {
    context = createTestContext('b')
    const fixturePath = require.resolve(`../../../test/fixtures/databaseVersion${version}.sql`)
    await context.connection.execAsync(readFileSync(fixturePath, 'utf8'))
  })

  test('keeps its table', async () => {
    expect(await findTable(context.database, TABLE_ID)).toMatchObject({
      name: 'Daycare bag',
      itemLabel: 'Thing',
      schedule: { mode: 'daily', time: '05:00' },
      hideChecked: false,
      completionRecords: {},
    })
  })

  test('keeps its rows and checks', async () => {
    expect(await readRows(context, TABLE_ID)).toEqual(['Clothes/Sun hat*', 'Meals/Crème 🥛'])
  })

  test('keeps a History entry restorable', async () => {
    const [entry] = await listHistoryEntries(context.database)

    await restoreHistoryEntries(context, [entry.id])

    expect(await readRows(context, TABLE_ID)).toContain('Nap/Blanket')
  })

  test('keeps its templates', async () => {
    expect(await listSavedTemplates(context.database)).toMatchObject([
      { name: 'Camping', rows: [{ category: 'Sleep', item: 'Tent' }] },
    ])
  })

  test('keeps its settings', async () => {
    expect(await readSettings(context.database)).toMatchObject({ appearance: 'dark', adFree: true })
  })
})
