import { normalizeCellText, normalizeTableText, truncateText } from './text'

test('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a🥛🥛', 2)).toBe('a🥛')
})

test('stores a cell as one trimmed line', () => {
  expect(normalizeCellText('item', '  Tape\r\nwide\t')).toBe('Tape wide')
})

test.each([
  ['category', 60],
  ['item', 500],
])('limits a %s to %i characters', (column, maxLength) => {
  expect(normalizeCellText(column, 'x'.repeat(1000))).toHaveLength(maxLength)
})

test.each([
  ['name', 60],
  ['categoryLabel', 20],
  ['itemLabel', 20],
])('limits the %s of a table to %i characters', (field, maxLength) => {
  expect(normalizeTableText({ [field]: 'x'.repeat(100) })[field]).toHaveLength(maxLength)
})

test('rejects a blank table name', () => {
  expect(() => normalizeTableText({ name: ' ' })).toThrow('Table field "name" must not be blank')
})
