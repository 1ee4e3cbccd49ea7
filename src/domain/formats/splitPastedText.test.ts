import { splitPastedText } from './splitPastedText'

test('unescapes the doubled quotes of a quoted cell', () => {
  expect(splitPastedText('Kitchen\t"12"" skillet"')).toEqual([['Kitchen', '12" skillet']])
})

test('keeps the quotes around a line when the text has no columns', () => {
  expect(splitPastedText('"Dune"\nMilk')).toEqual([['"Dune"'], ['Milk']])
})
