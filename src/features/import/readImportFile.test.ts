import { createTestContext } from '../../../test/createTestContext'
import backupVersion1 from '../../../test/fixtures/backupVersion1.json'
import { readImportFile } from './readImportFile'

function readBytes(name: string, bytes: Uint8Array, byteCount = bytes.length) {
  return readImportFile(createTestContext(), { name, byteCount, readBytes: async () => bytes })
}

function readJson(value: unknown, byteCount?: number) {
  return readBytes('file.json', Buffer.from(`\ufeff${JSON.stringify(value)}`), byteCount)
}

describe('readImportFile', () => {
  test('decodes UTF-8', async () => {
    expect(await readBytes('list.csv', Buffer.from('Crème 牛乳 🥛'))).toMatchObject({
      table: { rows: [{ item: 'Crème 牛乳 🥛' }] },
    })
  })

  test.each([
    ['Latin-1', Buffer.from('Crème', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffMilk', 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('Milk', 'utf16le')],
  ])('rejects %s', async (_, bytes) => {
    await expect(readBytes('list.csv', bytes)).rejects.toHaveProperty('problem.code', 'notUtf8')
  })

  test.each([
    ['list.csv', 20_000_001, 20],
    ['export.json', 20_000_001, 20],
    ['backup.json', 200_000_001, 200],
  ])('rejects %s of %d bytes', async (name, byteCount, maxMegabytes) => {
    await expect(readBytes(name, Buffer.from('{}'), byteCount)).rejects.toHaveProperty('problem', {
      code: 'tooLarge',
      maxMegabytes,
    })
  })

  test('reads a backup above the size limit of a table', async () => {
    expect(await readJson(backupVersion1, 60_000_000)).toHaveProperty('kind', 'backup')
  })

  test('rejects a backup of a newer version', async () => {
    await expect(readJson({ ...backupVersion1, version: 2 })).rejects.toHaveProperty(
      'problem.code',
      'newerVersion',
    )
  })

  test('rejects a backup with a damaged table', async () => {
    const tables = [...backupVersion1.tables, { rows: [] }]

    await expect(readJson({ ...backupVersion1, tables })).rejects.toHaveProperty('problem', {
      code: 'invalidField',
      path: 'tables.1.table',
    })
  })
})
