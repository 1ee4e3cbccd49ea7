import { findTablesByName } from './findTablesByName'

function findNames(names: string[], spokenName: string): string[] {
  const tables = names.map((name) => ({ name }))
  return findTablesByName(tables, spokenName).map((table) => table.name)
}

test.each([
  ['case', 'Groceries', 'GROCERIES'],
  ['diacritics in the name', 'Café Crème', 'cafe creme'],
  ['diacritics in the speech', 'Cafe', 'café'],
  ['surrounding spaces', 'Gym bag', '  gym   bag '],
  ['a final period', 'Groceries', 'Groceries.'],
  ['a hyphen', 'To-do', 'todo'],
  ['an apostrophe', 'Mia’s bag', 'mias bag'],
  ['a space inside a word', 'Daycare bag', 'day care bag'],
  ['an emoji', '🛒 Groceries', 'groceries'],
  ['character width', 'ｶﾊﾞﾝ', 'カバン'],
])('ignores %s', (_description, name, spokenName) => {
  expect(findNames([name, 'Other'], spokenName)).toEqual([name])
})

test('prefers the whole name to a longer name that contains it', () => {
  expect(findNames(['Gym bag', 'Gym'], 'gym')).toEqual(['Gym'])
})

test('finds a table by one word of its name', () => {
  expect(findNames(['Lisbon trip', 'Groceries'], 'lisbon')).toEqual(['Lisbon trip'])
})

test('returns every table that contains an ambiguous word', () => {
  expect(findNames(['Gym bag', 'Groceries', 'Work bag'], 'bag')).toEqual(['Gym bag', 'Work bag'])
})

test('returns every table that has the same name', () => {
  expect(findNames(['Trip', 'trip'], 'Trip')).toEqual(['Trip', 'trip'])
})

test.each([
  ['an unknown name', 'Hardware'],
  ['part of a word', 'car'],
  ['a name that shares only one word', 'work bag'],
  ['punctuation alone', '?'],
])('finds nothing for %s', (_description, spokenName) => {
  expect(findNames(['Daycare bag'], spokenName)).toEqual([])
})
