import * as fc from 'fast-check'
import pasteCases from '../../test/fixtures/pasteCases.json'
import { parseRows } from './parseRows'

const MILK = { checked: true, category: 'Dairy', item: 'Milk' }
const ROLLS = { checked: false, category: 'Bakery', item: 'Rolls' }

function parseItems(text: string): string[] {
  return parseRows(text).map((row) => row.item)
}

describe('parseRows', () => {
  test.each(pasteCases)('$name', ({ text, expected }) => {
    expect(parseRows(text)).toEqual(expected)
  })

  test.each([
    ['in the last position', 'Dairy\tMilk\ttrue\nBakery\tRolls\tfalse'],
    ['of x and empty cells', 'x\tDairy\tMilk\n\tBakery\tRolls'],
    ['of yes and no', 'Dairy\tYes\tMilk\nBakery\tNo\tRolls'],
    ['of 1 and 0', '1\tDairy\tMilk\n0\tBakery\tRolls'],
    ['from a German spreadsheet', 'WAHR\tDairy\tMilk\nFALSCH\tBakery\tRolls'],
    ['under a header', 'Done\tCategory\tItem\nTRUE\tDairy\tMilk\nFALSE\tBakery\tRolls'],
    ['under a header with the item first', 'Item\tCategory\tDone\nMilk\tDairy\tx\nRolls\tBakery\t'],
    ['in a code fence', '```tsv\nTRUE\tDairy\tMilk\nFALSE\tBakery\tRolls\n```'],
    ['between empty columns', '\tTRUE\t\tDairy\tMilk\t\n\tFALSE\t\tBakery\tRolls\t'],
  ])('reads a check column %s', (_, text) => {
    expect(parseRows(text)).toEqual([MILK, ROLLS])
  })

  test('reads one row under a header', () => {
    expect(parseRows('Packed\tCategory\tItem\nTRUE\tDairy\tMilk')).toEqual([MILK])
  })

  test('takes the checks from the labeled one of two yes-or-no columns', () => {
    const rows = parseRows('Item\tUrgent\tDone\nMilk\tno\tyes\nRolls\tyes\tno')

    expect(rows.map((row) => row.checked)).toEqual([true, false])
  })

  test('keeps a line under a header that has only a category', () => {
    expect(parseItems('Done\tCategory\tItem\n\tDairy\t\nx\t\tMilk')).toEqual(['Dairy', 'Milk'])
  })

  test('reads a checkbox after a step number', () => {
    expect(parseRows('1. [x] Close')).toEqual([{ checked: true, category: '', item: '1. Close' }])
  })

  test.each(['o', '§'])('does not read the Word bullet %s as a category', (bullet) => {
    expect(parseRows(`${bullet}\tPegs`)).toEqual([{ checked: false, category: '', item: 'Pegs' }])
  })

  test('keeps a column of ones as quantities', () => {
    expect(parseItems('Dairy\tMilk\t1\nBakery\tRolls\t1')).toEqual(['Milk 1', 'Rolls 1'])
  })

  test('keeps the columns of a range aligned after an empty category', () => {
    expect(parseRows('\tMilk\t2 l\nBakery\tRolls\t6')[0]).toEqual({
      checked: false,
      category: '',
      item: 'Milk 2 l',
    })
  })

  test('reads nested bullets under a title line', () => {
    expect(parseRows('Trip\n\t◦\tTent\n\t\t✓\tPegs')).toEqual([
      { checked: false, category: '', item: 'Trip' },
      { checked: false, category: '', item: 'Tent' },
      { checked: true, category: '', item: 'Pegs' },
    ])
  })

  test('keeps an indented line that reads like a check value', () => {
    expect(parseItems('Shop\n\tOpen\n\t\tLights on')).toEqual(['Shop', 'Open', 'Lights on'])
  })

  test('does not join two lines that each have one quote', () => {
    expect(parseItems('Books\t"Dune\nKitchen\tSkillet 12"')).toEqual(['"Dune', 'Skillet 12"'])
  })

  test.each([
    '-Milk',
    '*Milk',
    '– Milk',
    '[] Milk',
    '▪️ Milk',
    '✅ Milk',
    '🔲 Milk',
    '-\u00a0[\u00a0]\u00a0Milk',
  ])('strips the marker of %s', (text) => {
    expect(parseItems(text)).toEqual(['Milk'])
  })

  test.each(['--force', '*very* hot', '-.5 bar', '[x](https://example.com)', 'true', 'x', '1.'])(
    'keeps %s as typed',
    (text) => {
      expect(parseItems(text)).toEqual([text])
    },
  )

  test.each([
    ['bullets', '- [x] Milk\n'],
    ['columns', 'TRUE\tDairy\tMilk\n'],
    ['unclosed quotes', 'Books\t"Dune\n'],
  ])('reads 100,000 lines with %s', (_, line) => {
    expect(parseRows(line.repeat(100_000))).toHaveLength(100_000)
  })

  test.each(['a', ' ', '"', '*'])('keeps a 5 MB line of %j whole', (character) => {
    expect(parseRows(`a${character.repeat(5_000_000)}z`)[0]?.item.length).toBe(5_000_002)
  })

  test('never throws for any grid of labels, check values and text', () => {
    const cell = fc.constantFrom('', 'Done', 'Packed', 'Category', 'Item', '✓', 'x', 'no', 'maybe')
    const line = fc.array(cell, { maxLength: 4 }).map((cells) => cells.join('\t'))
    const property = fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
      expect(() => parseRows(lines.join('\n'))).not.toThrow()
    })

    fc.assert(property, { seed: 1, numRuns: 5000 })
  })

  test('returns trimmed, single-line, non-empty items for any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('\t', '\n', '\r', '"', '- ', '[x]', '•', 'TRUE', '1.', ' '),
      fc.string({ unit: 'binary', maxLength: 3 }),
    )
    const property = fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
      for (const item of parseItems(fragments.join(''))) expect(item).toMatch(/^\S(.*\S)?$/)
    })

    fc.assert(property, { seed: 1, numRuns: 1000 })
  })
})
