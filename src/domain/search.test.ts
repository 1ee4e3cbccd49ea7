import * as fc from 'fast-check'
import { findMatchRange, foldText } from './search'

function findMatchText(text: string, query: string) {
  const range = findMatchRange(text, query)
  return range && text.slice(range.startIndex, range.endIndex)
}

// The expected values are model-labelled.
describe('findMatchRange', () => {
  test.each([
    ['Phone charger', 'CHARGER', 'charger'],
    ['İncir', 'incir', 'İncir'],
    ['Işık', 'ışık', 'Işık'],
    ['Молоко', 'МОЛ', 'Мол'],
    ['Κρασί', 'ΚΡΑΣ', 'Κρασ'],
  ])('ignores case: %s, %s', (text, query, expectedMatch) => {
    expect(findMatchText(text, query)).toBe(expectedMatch)
  })

  test.each([
    ['Crème fraîche', 'fraiche', 'fraîche'],
    ['Cafe filters', 'café', 'Cafe'],
    ['Masło', 'maslo', 'Masło'],
    ['Øl', 'ol', 'Øl'],
    ['Nước mắm', 'nuoc', 'Nước'],
    ['Свёкла', 'свекла', 'Свёкла'],
    ['حَلِيب', 'حليب', 'حَلِيب'],
    ['חָלָב', 'חלב', 'חָלָב'],
  ])('ignores diacritics: %s, %s', (text, query, expectedMatch) => {
    expect(findMatchText(text, query)).toBe(expectedMatch)
  })

  test.each([
    ['Kid’s hat', "kid's", 'Kid’s'],
    ["Kid's hat", 'kid’s', "Kid's"],
    ['Pan, 12”', '12"', '12”'],
    ['Sizes 2–3', '2-3', '2–3'],
    ['ＵＳＢケーブル', 'usb', 'ＵＳＢ'],
    ['ｶｷﾞ', 'カギ', 'ｶｷﾞ'],
    ['Oat\u00a0milk', 'oat milk', 'Oat\u00a0milk'],
    ['Oat  milk', 'oat milk', 'Oat  milk'],
    ['Milk', ' milk ', 'Milk'],
  ])('ignores typographic variants: %s, %s', (text, query, expectedMatch) => {
    expect(findMatchText(text, query)).toBe(expectedMatch)
  })

  test.each([
    ['Cafe\u0301 filters', 'filters', 'filters'],
    ['Cafe\u0301 filters', 'cafe', 'Cafe\u0301'],
    ['Topf, groß', 'gross', 'groß'],
    ['Topf, groß', 'gros', 'groß'],
    ['🥛 Milk', 'milk', 'Milk'],
    ['🥛 Milk', '🥛', '🥛'],
    ['우유 2개'.normalize('NFD'), '유', '유'.normalize('NFD')],
  ])(
    'selects whole characters when folding changes the length: %s, %s',
    (text, query, expectedMatch) => {
      expect(findMatchText(text, query)).toBe(expectedMatch)
    },
  )

  test.each([
    ['Cocoa 70%', '%', '%'],
    ['Milk', '_', null],
    ['Milk', '.', null],
  ])('treats a wildcard as text: %s, %s', (text, query, expectedMatch) => {
    expect(findMatchText(text, query)).toBe(expectedMatch)
  })

  test.each([
    ['かぎ', 'かき'],
    ['감자', '가'],
  ])('keeps marks that make a different letter: %s, %s', (text, query) => {
    expect(findMatchRange(text, query)).toBeNull()
  })

  test.each(['', '  ', '\u0301'])('finds no match for the blank query %j', (query) => {
    expect(findMatchRange('Oat milk', query)).toBeNull()
  })

  test('locates a word after any other text', () => {
    const unit = fc.constantFrom(
      'a',
      'É',
      'e\u0301',
      'ß',
      'İ',
      'ﬁ',
      '…',
      ' ',
      'が',
      '한',
      '👩‍🔧',
      '\u200f',
    )
    fc.assert(
      fc.property(fc.string({ unit }), (prefix) => {
        expect(findMatchText(`${prefix}Towel rack`, 'towel')).toBe('Towel')
      }),
      { seed: 1 },
    )
  })
})

describe('foldText', () => {
  test('folds ASCII text the same way with and without other characters', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(foldText(`${text}é`)).toBe(`${foldText(text)}e`)
      }),
      { seed: 1 },
    )
  })
})
