import * as fc from 'fast-check'
import { isSameDocument, mergeDocuments } from './merge'
import { createRowRecord, updateRowRecord, type RowValues } from './row'
import { createDefaultTable, DEFAULT_TABLE_VALUES, type TableDocument } from './table'

fc.configureGlobal({ seed: 20270301, numRuns: 500 })

/** Each field has few values and timestamps, so that ties are frequent. */
function createFieldArbitraries(valuesByField: Record<string, unknown[]>) {
  return Object.fromEntries(
    Object.entries(valuesByField).flatMap(([field, values]) => [
      [field, fc.constantFrom(...values)],
      [`${field}Timestamp`, fc.nat(2)],
    ]),
  )
}

const { schedule } = DEFAULT_TABLE_VALUES
const documentArbitrary = fc.record({
  table: fc.record({
    id: fc.constant('table'),
    createdAt: fc.nat(2),
    completionRecords: fc.dictionary(
      fc.constantFrom('2027-03-01', '2027-03-02'),
      fc.record({ checkedCount: fc.nat(2), totalCount: fc.nat(2) }),
    ),
    ...createFieldArbitraries({
      name: ['', 'Gym', 'gym'],
      icon: ['cart', 'dumbbell'],
      color: ['blue', 'pink'],
      categoryLabel: ['Category', 'Room'],
      itemLabel: ['Item', 'Task'],
      sortColumn: ['manual', 'item'],
      sortDirection: ['asc', 'desc'],
      hideChecked: [false, true],
      schedule: [schedule, { ...schedule, mode: 'daily' }, { ...schedule, weekdays: [1, 3] }],
      deletedAt: [null, 9, 10],
    }),
  }),
  rows: fc.uniqueArray(
    fc.record({
      id: fc.constantFrom('x', 'y', 'z'),
      ...createFieldArbitraries({
        item: ['', 'Apple', 'Pear', 'null'],
        category: ['', 'Fruit'],
        position: [-1, 9, 10],
        checkedLocalTime: [null, '2027-03-01T07:00', '2027-03-02T07:00'],
        deletedAt: [null, 9, 10],
      }),
    }),
    { selector: (row) => row.id },
  ),
})

function sortRowsById({ table, rows }: TableDocument): TableDocument {
  return { table, rows: [...rows].sort((first, second) => first.id.localeCompare(second.id)) }
}

/** Creates a document whose one row was created at time 1 and got `changes` at `timestamp`. */
function createEditedDocument(changes: Partial<RowValues>, timestamp: number): TableDocument {
  const values = { item: 'Milk', category: '', position: 0, checkedLocalTime: null }
  const row = updateRowRecord(createRowRecord('x', values, 1), changes, timestamp)
  return { table: createDefaultTable('table', 1), rows: [row] }
}

test('merging is commutative', () => {
  fc.assert(
    fc.property(documentArbitrary, documentArbitrary, (first, second) => {
      expect(sortRowsById(mergeDocuments(first, second))).toEqual(
        sortRowsById(mergeDocuments(second, first)),
      )
    }),
  )
})

test('merging is associative', () => {
  fc.assert(
    fc.property(documentArbitrary, documentArbitrary, documentArbitrary, (first, second, third) => {
      expect(mergeDocuments(mergeDocuments(first, second), third)).toEqual(
        mergeDocuments(first, mergeDocuments(second, third)),
      )
    }),
  )
})

test('merging is idempotent', () => {
  fc.assert(
    fc.property(documentArbitrary, (content) => {
      expect(mergeDocuments(content, structuredClone(content))).toEqual(content)
    }),
  )
})

test('merging keeps the rows of both documents', () => {
  fc.assert(
    fc.property(documentArbitrary, documentArbitrary, (first, second) => {
      const expectedIds = new Set([...first.rows, ...second.rows].map((row) => row.id))

      expect(mergeDocuments(first, second).rows.map((row) => row.id)).toEqual([...expectedIds])
    }),
  )
})

test.each([
  ['the later timestamp wins', { item: 'Pear' }, { item: 'Apple' }, 6, { item: 'Apple' }],
  ['the greater value wins a tie', { item: 'Pear' }, { item: 'Apple' }, 5, { item: 'Pear' }],
  ['fields merge separately', { item: 'Pear' }, { position: 3 }, 6, { item: 'Pear', position: 3 }],
  ['a later edit does not undelete', { deletedAt: 5 }, { item: 'Apple' }, 6, { deletedAt: 5 }],
])('%s', (_title, localChanges, remoteChanges, remoteTimestamp, expected) => {
  const local = createEditedDocument(localChanges, 5)
  const remote = createEditedDocument(remoteChanges, remoteTimestamp)

  expect(mergeDocuments(local, remote).rows).toMatchObject([expected])
})

test.each([
  ['checkedCount', { checkedCount: 1, totalCount: 9 }],
  ['totalCount', { checkedCount: 2, totalCount: 2 }],
])('the completion record with the larger %s wins', (_field, smallerRecord) => {
  const [local, remote] = [smallerRecord, { checkedCount: 2, totalCount: 3 }].map((record) => ({
    table: { ...createDefaultTable('table', 1), completionRecords: { '2027-03-02': record } },
    rows: [],
  }))

  expect(mergeDocuments(local, remote).table.completionRecords).toEqual({
    '2027-03-02': { checkedCount: 2, totalCount: 3 },
  })
})

test('isSameDocument ignores the order of rows', () => {
  fc.assert(
    fc.property(documentArbitrary, ({ table, rows }) => {
      const reordered = structuredClone({ table, rows: [...rows].reverse() })

      expect(isSameDocument({ table, rows }, reordered)).toBe(true)
    }),
  )
})

test.each([
  ['a timestamp', createEditedDocument({ item: 'Pear' }, 4)],
  ['a value', createEditedDocument({ item: 'Plum' }, 5)],
  ['a missing row', { table: createDefaultTable('table', 1), rows: [] }],
])('isSameDocument detects a difference in %s', (_title, other) => {
  expect(isSameDocument(createEditedDocument({ item: 'Pear' }, 5), other)).toBe(false)
})
