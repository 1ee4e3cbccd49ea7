import { getDefaultTable } from './defaultTable'

const TABLES = [{ id: 'gym' }, { id: 'groceries' }]

test.each([
  ['the chosen table', 'groceries', 'groceries'],
  ['the first table when none is chosen', null, 'gym'],
  ['the first table when the chosen one was deleted', 'deleted', 'gym'],
])('the default is %s', (_title, defaultInputTableId, expectedId) => {
  expect(getDefaultTable(TABLES, defaultInputTableId)).toEqual({ id: expectedId })
})

test('there is no default without tables', () => {
  expect(getDefaultTable([], 'groceries')).toBeNull()
})
