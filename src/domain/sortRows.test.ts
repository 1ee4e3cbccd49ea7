import { formatRowNotation, parseRowNotation } from '../../test/tableHelpers'
import { getNextSortOrder, sortRows } from './sortRows'

function sortNotations(notations, sortColumn, sortDirection) {
  const rows = notations.map((notation, index) => ({
    ...parseRowNotation(notation),
    id: `row-${index}`,
    position: index,
  }))
  return sortRows(rows, { sortColumn, sortDirection }).map(formatRowNotation)
}

test.each([
  ['numbers by value', ['Step 10', 'step 2'], 'item', 'asc', ['step 2', 'Step 10']],
  [
    'without regard to letter case',
    ['banana', 'Cherry', 'Apple'],
    'item',
    'asc',
    ['Apple', 'banana', 'Cherry'],
  ],
  [
    'an accented letter beside its base',
    ['Zinc', 'Éclair', 'Dates'],
    'item',
    'asc',
    ['Dates', 'Éclair', 'Zinc'],
  ],
  ['items descending', ['Eggs', 'Milk'], 'item', 'desc', ['Milk', 'Eggs']],
  [
    'equal rows in manual order when ascending',
    ['b/2', 'B/1', 'a/3'],
    'category',
    'asc',
    ['a/3', 'b/2', 'B/1'],
  ],
  [
    'equal rows in manual order when descending',
    ['a/3', 'b/2', 'B/1'],
    'category',
    'desc',
    ['b/2', 'B/1', 'a/3'],
  ],
  ['unchecked rows first when ascending', ['x*', 'y'], 'checked', 'asc', ['y', 'x*']],
  ['checked rows first when descending', ['y', 'x*'], 'checked', 'desc', ['x*', 'y']],
])('sorts %s', (_title, notations, column, direction, expected) => {
  expect(sortNotations(notations, column, direction)).toEqual(expected)
})

test('orders rows of equal position by id', () => {
  const rows = [
    { id: 'b', position: 1 },
    { id: 'a', position: 1 },
  ]

  const sortedRows = sortRows(rows, { sortColumn: 'manual', sortDirection: 'asc' })

  expect(sortedRows.map((row) => row.id)).toEqual(['a', 'b'])
})

test.each([
  ['manual', 'asc', 'item', 'asc'],
  ['item', 'asc', 'item', 'desc'],
  ['item', 'desc', 'manual', 'asc'],
  ['category', 'desc', 'item', 'asc'],
])(
  'cycling the item column turns %s %s into %s %s',
  (sortColumn, sortDirection, expectedColumn, expectedDirection) => {
    expect(getNextSortOrder({ sortColumn, sortDirection }, 'item')).toEqual({
      sortColumn: expectedColumn,
      sortDirection: expectedDirection,
    })
  },
)
