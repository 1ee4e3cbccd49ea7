import { createRowRecord } from './row'
import { findTableIdInPath, parseSyncFile, serializeSyncFile } from './syncFile'
import { createDefaultTable } from './table'

const values = { item: 'Crème "牛乳" \\ 🥛', category: 'حليب', position: 0, checkedLocalTime: null }
const content = { table: createDefaultTable('t-1', 1), rows: [createRowRecord('r-1', values, 1)] }
const text = serializeSyncFile(content)
const newerText = text.replace('"version":1', '"version":2')

test.each([
  ['as written', text],
  ['with a byte-order mark', `\uFEFF${text}\r\n`],
  ['indented by an editor', JSON.stringify(JSON.parse(text), null, 2)],
])('a file parses to its table %s', (_title, fileText) => {
  expect(parseSyncFile(fileText)).toEqual({ kind: 'valid', content })
})

test('completion records are written in date order', () => {
  const record = { checkedCount: 1, totalCount: 1 }
  const completionRecords = { '2027-03-02': record, '2027-03-01': record }

  const fileText = serializeSyncFile({ table: { ...content.table, completionRecords }, rows: [] })

  expect(fileText).toMatch(/2027-03-01.*2027-03-02/)
})

test('a file holds only ASCII', () => {
  expect(text).toMatch(/^[ -~]+$/)
})

test.each([
  ['whole', newerText],
  ['truncated', newerText.slice(0, 80)],
])('a %s file of a later version is recognized', (_title, fileText) => {
  expect(parseSyncFile(fileText)).toEqual({ kind: 'newerVersion', tableId: 't-1' })
})

test.each([
  ['a missing end', text.slice(0, -1)],
  ['trailing bytes', `${text}}]}`],
  ['a value of the wrong type', text.replace('"position":0', '"position":"first"')],
  ['two different table ids', text.replace('"id":"t-1"', '"id":"t-2"')],
])('a file with %s is invalid and still names its table', (_title, fileText) => {
  expect(parseSyncFile(fileText)).toEqual({ kind: 'invalid', tableId: 't-1' })
})

test('a table id that is a path is invalid', () => {
  expect(parseSyncFile(text.replaceAll('t-1', '../t-1')).kind).toBe('invalid')
})

test.each([
  '',
  'null',
  '[]',
  'Milk, eggs',
  '{"version":1,"table":{},"rows":[]}',
  text.slice(0, 30),
])('%j names no table', (fileText) => {
  expect(parseSyncFile(fileText)).toEqual({ kind: 'invalid', tableId: null })
})

test.each([
  ['retick-table-t-1.json', 't-1'],
  ['retick-table-t-1 2.json', 't-1'],
  ['content://files/tree/primary%3AA/document/primary%3AA%2Fretick-table-t-1%20(1).json', 't-1'],
  ['content://drive/tree/root/document/doc%3D7', null],
  ['retick-backup-2027-03-01.json', null],
])('the path %s has the table id %s', (path, expected) => {
  expect(findTableIdInPath(path)).toBe(expected)
})
