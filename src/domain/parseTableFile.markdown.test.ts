import { formatRowNotation } from '../../test/tableHelpers'
import { parseTableFile } from './parseTableFile'

describe('parseTableFile with Markdown', () => {
  test.each([
    ['an export', '# Gym\n- [x] Towel (Bag)\n- [ ] Shoes', ['Bag/Towel*', 'Shoes']],
    [
      'section headings',
      '# Trip\n- Map\n## Food\n- [X] Rice\n### Tools ###\n* Saw',
      ['Map', 'Food/Rice*', 'Tools/Saw'],
    ],
    ['several top-level sections', '# Food\n- Rice\n# Tools\n- Saw', ['Food/Rice', 'Tools/Saw']],
    ['underlined headings', 'Trip\n====\nFood\n----\n- Rice', ['Food/Rice']],
    ['a bold line as a heading', '**Food:**\n- Rice', ['Food/Rice']],
    [
      'a parenthesis under a heading',
      '## Clothes\n- [ ] Socks (3 pairs)',
      ['Clothes/Socks (3 pairs)'],
    ],
    ['a parenthesis in a plain bullet', '- Socks (3 pairs)', ['Socks (3 pairs)']],
    ['nested lists', '- [ ] Tent\n\t- [x] Pegs\n    + Poles', ['Tent', 'Pegs*', 'Poles']],
    ['numbered steps', '1. [x] Close\n2. Drain', ['1. Close*', '2. Drain']],
    ['a wrapped item', '- [ ] Two bibs\n  and a spoon', ['Two bibs and a spoon']],
    ['emphasis and code', '- **Big** _red_ `tent`', ['Big red tent']],
    ['asterisks and underscores in words', '- 2*3*4 my_file_name', ['2*3*4 my_file_name']],
    ['a link', '- [Permit](example.com)', ['Permit (example.com)']],
    [
      'front matter, comments and rules',
      '---\ntags: trip\n---\n<!-- note -->\n- Map\n\n***\n- Saw',
      ['Map', 'Saw'],
    ],
    ['Obsidian links', '- [ ] [[Permit]] and [[Gear/Tent|tent]]', ['Permit and tent']],
    ['a Notion callout', '<aside>\nLeave early\n\n</aside>', ['Leave early']],
    ['prose and quotes', 'Leave early\n> - [x] Map', ['Leave early', 'Map*']],
    ['a table', '| Item | Category | Done |\n|:--|---|---|\n| Rice | Food | [x] |', ['Food/Rice*']],
    ['a table without outer pipes', 'Item | Category\n--- | ---\nRice | Food', ['Food/Rice']],
    ['a table with unknown labels', '| Shelf | What |\n|---|---|\n| Food | Rice |', ['Food/Rice']],
  ])('reads %s', (_, text, expected) => {
    expect(parseTableFile('list.md', text).rows.map(formatRowNotation)).toEqual(expected)
  })

  test.each([
    ['# Trip\n- Map', 'Trip'],
    ['## Food\n- Rice', 'list'],
  ])('names the table of %j %s', (text, name) => {
    expect(parseTableFile('list.md', text).name).toBe(name)
  })
})
