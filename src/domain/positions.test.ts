import { getInsertPositions, getMovePositions } from './positions'

const ROWS = [
  { id: 'a', position: 10 },
  { id: 'b', position: 40 },
  { id: 'c', position: 41 },
]

test('spreads inserted rows evenly between their neighbors', () => {
  expect([...getInsertPositions(ROWS, 1, ['x', 'y'])]).toEqual([
    ['x', 20],
    ['y', 30],
  ])
})

test('renumbers every row when the neighbors have no gap', () => {
  expect([...getInsertPositions(ROWS, 2, ['x'])]).toEqual([
    ['a', 1_048_576],
    ['b', 2_097_152],
    ['x', 3_145_728],
    ['c', 4_194_304],
  ])
})

test.each([
  ['to the midpoint of its new neighbors', 'c', 'b', 25],
  ['before the first row', 'c', 'a', -1_048_566],
  ['after the last row', 'a', 'c', 1_048_617],
])('moves a row %s', (_title, rowId, targetRowId, expectedPosition) => {
  expect([...getMovePositions(ROWS, rowId, targetRowId)]).toEqual([[rowId, expectedPosition]])
})

test.each([
  ['a', 'a'],
  ['a', 'missing'],
  ['missing', 'a'],
])('moving "%s" to "%s" changes nothing', (rowId, targetRowId) => {
  expect(getMovePositions(ROWS, rowId, targetRowId).size).toBe(0)
})
