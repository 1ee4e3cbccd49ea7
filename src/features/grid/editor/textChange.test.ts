import { classifyTextChange, rebaseStaleChange } from './textChange'

function createSelection(start, end = start) {
  return { start, end }
}

test('text without a line break is typing', () => {
  expect(classifyTextChange('Mil', 'Milk', [])).toEqual({ kind: 'type', text: 'Milk' })
})

test.each([
  ['at the end', 'Milk\n', []],
  ['in the middle', 'Mi\nlk', []],
  ['as CRLF', 'Milk\r\n', []],
  ['over a selection', '\n', [createSelection(0, 4)]],
  ['after an outdated selection', 'Milk\n', [createSelection(0, 4)]],
])('one line break %s is Return', (_title, text, selections) => {
  expect(classifyTextChange('Milk', text, selections)).toEqual({ kind: 'return', text: 'Milk' })
})

test('a correction that ends with a line break is Return', () => {
  expect(classifyTextChange('Mlik', 'Milk\n', [])).toEqual({ kind: 'return', text: 'Milk' })
})

test('one tab is the Tab key', () => {
  expect(classifyTextChange('Milk', 'Milk\t', [])).toEqual({ kind: 'tab', text: 'Milk' })
})

test.each([
  ['at the end', 'MangoMilk\nEggs', []],
  ['at the start', 'Milk\nEggsMango', [createSelection(0)]],
  ['at the start, with no reported selection', 'Milk\nEggsMango', []],
  ['in the middle', 'ManMilk\nEggsgo', [createSelection(3)]],
  ['over the whole text', 'Milk\nEggs', [createSelection(0, 5)]],
  [
    'after iOS reported the new caret',
    'ManMilk\nEggsgo',
    [createSelection(12), createSelection(3)],
  ],
])('separates lines pasted %s from the text of the cell', (_title, text, selections) => {
  expect(classifyTextChange('Mango', text, selections)).toEqual({
    kind: 'paste',
    text: 'Milk\nEggs',
  })
})

test.each([
  ['a character typed before an empty cell loads', '', 'TowelS', 'S'],
  ['a character typed before a filled cell loads', 'Sock', 'Towels', 'Socks'],
  ['a late deletion', 'Sock', 'Towe', 'Sock'],
  ['a late correction', 'Sock', 'Trowel', 'Sock'],
  ['the first character of the new cell', '', 'S', null],
  ['a character appended to a similar cell', 'Towel 2', 'Towel 20', null],
  ['a deletion in a similar cell', 'Towel 20', 'Towel 2', null],
])('rebases %s', (_title, cellText, text, expected) => {
  expect(rebaseStaleChange('Towel', cellText, text)).toBe(expected)
})
