import exportVersion1 from '../../test/fixtures/exportVersion1.json'
import { formatRowNotation } from '../../test/tableHelpers'
import { FileError, type FileProblem } from './formats/FileError'
import { parseTableFile } from './parseTableFile'

describe('parseTableFile', () => {
  test.each([
    ['note.txt', '- Salt, coarse\n[x] Dairy\tMilk', ['Salt, coarse', 'Dairy/Milk*']],
    [
      'note.txt',
      'Stamps\nLabels with name, type\nTape',
      ['Stamps', 'Labels with name, type', 'Tape'],
    ],
    ['sheet.txt', 'Item\tCategory\nMilk\tDairy', ['Dairy/Milk']],
    ['sheet.TSV', 'Books\t"Dune" paperback\nDairy\tMilk', ['Books/"Dune" paperback', 'Dairy/Milk']],
    ['note.txt', 'Stamps\nName, location\nTape', ['Stamps', 'Name, location', 'Tape']],
    ['sheet.tsv', 'Salt, coarse\nOil, olive', ['Salt, coarse', 'Oil, olive']],
    ['note', 'Milk', ['Milk']],
  ])('reads %s with %j', (fileName, text, expected) => {
    expect(parseTableFile(fileName, text).rows.map(formatRowNotation)).toEqual(expected)
  })

  test.each([
    'Gym bag.csv',
    'Gym bag-2027-01-08.csv',
    'Gym bag-2027-01-08 (1).csv',
    'Gym bag 1a2b3c4d5e6f47a8b9c0d1e2f3a4b5c6_all.csv',
  ])('names the table after %s', (fileName) => {
    expect(parseTableFile(fileName, 'Towel').name).toBe('Gym bag')
  })

  test('opens a version 1 JSON export whole', () => {
    expect(parseTableFile('export.json', JSON.stringify(exportVersion1))).toEqual({
      name: 'Van inspection',
      icon: 'wrench',
      color: 'orange',
      categoryLabel: 'Area',
      itemLabel: 'Check',
      rows: [
        { checked: false, category: 'Cab', item: 'Horn' },
        { checked: true, category: 'Engine', item: 'Oil level' },
      ],
    })
  })

  test('returns the rows beyond the row limit, so that the caller can report them', () => {
    expect(parseTableFile('list.csv', 'Dairy,Milk\n'.repeat(2500)).rows).toHaveLength(2500)
  })

  test.each<[string, string, FileProblem]>([
    ['empty.txt', ' \n', { code: 'noRows' }],
    ['header.csv', 'checked,Category,Item\n', { code: 'noRows' }],
    ['title.md', '# Trip\n', { code: 'noRows' }],
    ['sheet.xlsx', 'PK', { code: 'unsupportedType', extension: 'xlsx' }],
    ['utf16.csv', 'M\0i\0l\0k\0', { code: 'notUtf8' }],
    ['truncated.json', '{"version":1,', { code: 'invalidJson' }],
    ['other.json', '["Milk"]', { code: 'unknownJson' }],
    ['newer.json', '{"version":2}', { code: 'newerVersion' }],
    [
      'edited.json',
      '{"version":1,"table":{},"rows":[{"checked":"yes"}]}',
      { code: 'invalidField', path: 'rows.0.checked' },
    ],
  ])('rejects %s', (fileName, text, problem) => {
    expect(() => parseTableFile(fileName, text)).toThrow(new FileError(problem).message)
  })
})
