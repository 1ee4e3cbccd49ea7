import { createDefaultTable, INITIAL_LOCAL_STATE } from '@/domain/table'
import { parseRowNotation } from '../../../../test/tableHelpers'
import { deriveGridView } from './deriveGridView'

/** Each row's id is its item in lower case. */
function createInput(tableValues = {}) {
  const rows = ['Dairy/Milk', 'Bakery/Bread*', 'Dairy/Eggs']
    .map(parseRowNotation)
    .map((row, position) => ({ ...row, id: row.item.toLowerCase(), position }))
  const table = { ...createDefaultTable('table', 0), ...INITIAL_LOCAL_STATE, ...tableValues }
  return {
    storedContent: { table, rows },
    pendingEdits: [],
    editor: null,
    recentlyCheckedRowIds: [],
    markedRowId: null,
  }
}

function deriveAfterChange(input, changes) {
  return deriveGridView({ ...input, ...changes }, deriveGridView(input))
}

const EDITING_EGGS = { row: { id: 'eggs' } }
const RENAME_EGGS = { rowChanges: [['eggs', { item: 'Yolks', category: 'Fresh' }]] }

test('a check keeps the identity of the visible row ids', () => {
  const input = createInput({ sortColumn: 'item' })
  const previous = deriveGridView(input)

  const view = deriveGridView(
    { ...input, pendingEdits: [{ rowChanges: [['milk', { checked: true }]] }] },
    previous,
  )

  expect(view.visibleRowIds).toBe(previous.visibleRowIds)
})

test('a changed cell sorts the rows again', () => {
  const view = deriveAfterChange(createInput({ sortColumn: 'item' }), {
    pendingEdits: [RENAME_EGGS],
  })

  expect(view.visibleRowIds).toEqual(['bread', 'milk', 'eggs'])
})

test('rows keep their order while a cell is edited', () => {
  const view = deriveAfterChange(createInput({ sortColumn: 'item' }), {
    pendingEdits: [RENAME_EGGS],
    editor: EDITING_EGGS,
  })

  expect(view.visibleRowIds).toEqual(['bread', 'eggs', 'milk'])
})

test('a row that leaves the filter stays visible while a cell is edited', () => {
  const view = deriveAfterChange(createInput({ filterCategory: 'Dairy' }), {
    pendingEdits: [RENAME_EGGS],
    editor: { row: { id: 'milk' } },
  })

  expect(view.visibleRowIds).toEqual(['milk', 'eggs'])
})

test('other rows stay hidden when an edit removes the category of the filter', () => {
  const view = deriveAfterChange(createInput({ filterCategory: 'Bakery' }), {
    pendingEdits: [{ rowChanges: [['bread', { category: 'Baked' }]] }],
    editor: { row: { id: 'bread' } },
  })

  expect(view.visibleRowIds).toEqual(['bread'])
})

test('the edited row stays visible after it is deleted', () => {
  const view = deriveAfterChange(createInput(), {
    pendingEdits: [{ removedRowId: 'eggs' }],
    editor: EDITING_EGGS,
  })

  expect(view.visibleRowIds).toEqual(['milk', 'bread', 'eggs'])
})

test('a filter whose category has no rows shows every row', () => {
  expect(deriveGridView(createInput({ filterCategory: 'Frozen' })).visibleRowIds).toEqual([
    'milk',
    'bread',
    'eggs',
  ])
})

test('a marked row is visible although checked rows are hidden', () => {
  const view = deriveAfterChange(createInput({ hideChecked: true }), { markedRowId: 'bread' })

  expect(view.visibleRowIds).toEqual(['milk', 'bread', 'eggs'])
})

test('a category does not count its hidden rows', () => {
  expect(deriveGridView(createInput({ hideChecked: true })).categories.get('Bakery').rowCount).toBe(
    0,
  )
})
