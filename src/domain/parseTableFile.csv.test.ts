import { formatRowNotation } from '../../test/tableHelpers'
import { FileError } from './formats/FileError'
import { parseTableFile } from './parseTableFile'

function parseCsvRows(text: string): string[] {
  return parseTableFile('list.csv', text).rows.map(formatRowNotation)
}

describe('parseTableFile with CSV', () => {
  test.each([
    [
      'a byte-order mark and CRLF',
      '\ufeffchecked,A,B\r\ntrue,Dairy,Milk\r\nfalse,Bakery,Rolls\r\n',
    ],
    ['mixed line endings', 'checked,A,B\rtrue,Dairy,Milk\r\nfalse,Bakery,Rolls\n'],
    ['semicolons', 'Erledigt;Regal;Ware\nWAHR;Dairy;Milk\nFALSCH;Bakery;Rolls'],
    ['a delimiter declaration', 'sep=;\ntrue;Dairy;Milk\nfalse;Bakery;Rolls'],
    ['tabs', 'Done\tCategory\tItem\nx\tDairy\tMilk\n\tBakery\tRolls'],
    ['pipes', 'Done|Category|Item\nyes|Dairy|Milk\nno|Bakery|Rolls'],
    ['a title above the header', 'Week 3, Aldi\nDone;Category;Item\n1;Dairy;Milk\n0;Bakery;Rolls'],
    ['a title above unknown labels', 'Week 3,,\nGot it,Shelf,What\nx,Dairy,Milk\n,Bakery,Rolls'],
    ['a title and no header', 'Week 3,,\n,,\ntrue,Dairy,Milk\nfalse,Bakery,Rolls'],
    ['comment lines', '# Exported today\ntrue,Dairy,Milk\nfalse,Bakery,Rolls'],
    ['empty rows', '\nDone,Category,Item\n,,\nTRUE,Dairy,Milk\n\nFALSE,Bakery,Rolls\nFALSE,,'],
    ['empty columns', ',Done,,Category,Item,\n,TRUE,,Dairy,Milk,\n,FALSE,,Bakery,Rolls,'],
    ['no header', 'True,Dairy,Milk\nFalse,Bakery,Rolls'],
    ['the checks in the middle', 'Dairy,✓,Milk\nBakery,,Rolls'],
    ['the checks last', 'CATEGORY,ITEM,CHECKED\nDairy,Milk,TRUE\nBakery,Rolls,false'],
    ['the item first', 'Item,Category,Done\nMilk,Dairy,Y\nRolls,Bakery,N'],
    ['a status column', 'Category,Item,Status\nDairy,Milk,Done\nBakery,Rolls,Not started'],
    ['statuses and no header', 'Dairy,Milk,Done\nBakery,Rolls,To do'],
    ['Done as the first value', 'Done,Dairy,Milk\nNot done,Bakery,Rolls'],
    ['Done above unknown labels', 'Done,Shelf,What\nyes,Dairy,Milk\nno,Bakery,Rolls'],
    ['ones under Check', 'Check,Name,Item\n1,Dairy,Milk\n,Bakery,Rolls'],
    ['unlabeled row numbers', ',checked,category,item\n0,True,Dairy,Milk\n1,False,Bakery,Rolls'],
    ['row numbers', '#,Done,Category,Item\n1,x,Dairy,Milk\n2,,Bakery,Rolls'],
    ['spaces around quoted cells', 'true, "Dairy" , "Milk"\nfalse, "Bakery", Rolls '],
    ['a repeated header', 'Done,Type,Item\nx,Dairy,Milk\nDone,Type,Item\n,Bakery,Rolls'],
    ['a line of dashes', 'Done,Category,Item\n-,---,-\nx,Dairy,Milk\n,Bakery,Rolls'],
    ['a total line', 'Done,Category,Item\nx,Dairy,Milk\n,Bakery,Rolls\nTotal,,2'],
    ['check and cross marks', 'Dairy,Milk,✅\nBakery,Rolls,❌'],
    [
      'an export’s header in another order',
      'checked,item,category\ntrue,Milk,Dairy\nfalse,Rolls,Bakery',
    ],
    [
      'an export’s columns swapped in Excel',
      '\ufeffchecked,Item,Category\r\nTRUE,Milk,Dairy\r\nFALSE,Rolls,Bakery',
    ],
    ['a code fence', '```csv\ntrue,Dairy,Milk\nfalse,Bakery,Rolls\n```'],
  ])('reads a file with %s', (_, text) => {
    expect(parseCsvRows(text)).toEqual(['Dairy/Milk*', 'Bakery/Rolls'])
  })

  test.each([
    ['one column', 'Milk\nRolls', ['Milk', 'Rolls']],
    ['one column with a header', 'Item\nMilk\nRolls', ['Milk', 'Rolls']],
    ['one column with a comma', 'Milk\nEggs\nSalt, coarse', ['Milk', 'Eggs', 'Salt, coarse']],
    ['one column of check words', 'Yes\nNo', ['Yes', 'No']],
    ['one column that starts with a label', 'Title\nDeed', ['Deed']],
    ['one column with markers', '[x] Milk\n- Rolls', ['Milk*', 'Rolls']],
    ['step numbers', '1,Close\n2,Drain', ['1 Close', '2 Drain']],
    ['categories and items', 'Dairy,Milk\n,Rolls\nJam', ['Dairy/Milk', 'Rolls', 'Jam']],
    ['items and checks', 'Milk,x\nRolls,', ['Milk*', 'Rolls']],
    ['items and quantities', 'Milk,1\nRolls,1', ['Milk 1', 'Rolls 1']],
    ['items and prices', 'Milk;$2.50\nRolls;1,20 €', ['Milk $2.50', 'Rolls 1,20 €']],
    ['labeled quantities first', 'Qty,Unit,Item\n2,lb,Apples', ['2 lb Apples']],
    ['checks, items and quantities', 'checked,item,quantity\ntrue,Milk,2', ['Milk 2*']],
    ['Type before Category', 'Item,Type,Category\nMilk,whole,Dairy', ['Dairy/Milk whole']],
    ['a label as the third item', 'Milk\nEggs\nTasks\nJam', ['Milk', 'Eggs', 'Tasks', 'Jam']],
    ['two generic labels as a later row', 'Hotel,Phone\nRoom,Name', ['Hotel/Phone', 'Room/Name']],
    ['extra columns', 'Item,Size,Aisle\nMilk,2 l,Dairy', ['Dairy/Milk 2 l']],
    ['commas between semicolons', 'Dairy;Milk, whole', ['Dairy/Milk, whole']],
    ['semicolons between commas', 'Dairy,Milk; whole', ['Dairy/Milk; whole']],
    ['a line break in a cell', 'Kit,"Tape\nwide"', ['Kit/Tape wide']],
    ['inch marks', '12" pans,Skillet\n9" pans,Pie dish', ['12" pans/Skillet', '9" pans/Pie dish']],
    ['a label as a later value', 'Home,Deed\nCar,Title', ['Home/Deed', 'Car/Title']],
    ['status words as categories', 'Open,Lights\nClose,Lock', ['Open/Lights', 'Close/Lock']],
  ])('reads %s', (_, text, expected) => {
    expect(parseCsvRows(text)).toEqual(expected)
  })

  test.each([
    [
      'Todoist',
      [
        'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE',
        'meta,view_style=list,,,,,,,,',
        'task,Bags,,4,1,Ann (123),,,en,Europe/Berlin',
        'section,Dairy,,,,,,,,',
        'task,Milk,2 l,4,1,Ann (123),,Friday,en,Europe/Berlin',
        'note,Organic,,,,Ann (123),,,,',
        ',,,,,,,,,',
      ],
      ['Bags', 'Dairy/Milk 2 l Friday', 'Dairy/Organic'],
    ],
    ['Notion with tags', ['Name,Packed,Tags', 'Passport,Yes,Papers'], ['Papers/Passport*']],
    [
      'Notion with no finished task',
      ['Name,Status', 'Mop,Not started', 'Dust,In progress'],
      ['Mop', 'Dust'],
    ],
    [
      'a Google Sheets template',
      ['To Do,,1/2 completed', ',,', '✓,Date,Task', 'TRUE,,Mop', 'FALSE,,Dust', 'FALSE,,'],
      ['Mop*', 'Dust'],
    ],
  ])('reads a file from %s', (_, lines, expected) => {
    expect(parseCsvRows(lines.join('\n'))).toEqual(expected)
  })

  test.each([
    ['checked,Room,Task\nfalse,Hall,Mop', 'Room', 'Task'],
    ['Area,Check,OK\nCab,Horn,yes\nCab,Belts,no', 'Area', 'Check'],
    ['checked,Task,Notes\nfalse,Mop,Twice', 'Task', 'Notes'],
    ['Hall,Mop', 'Category', 'Item'],
  ])('takes the labels of %j', (text, categoryLabel, itemLabel) => {
    expect(parseTableFile('list.csv', text)).toMatchObject({ categoryLabel, itemLabel })
  })

  test('rejects an unclosed quote with its line number', () => {
    expect(() => parseCsvRows('Dairy,Milk\nBooks,"Dune\nBakery,Rolls')).toThrow(
      new FileError({ code: 'unbalancedQuote', lineNumber: 2 }),
    )
  })

  test('rejects two columns that could both hold the checks', () => {
    expect(() => parseCsvRows('Item,Urgent,Got\nMilk,no,x\nEggs,yes,')).toThrow(
      new FileError({ code: 'ambiguousCheckColumn' }),
    )
  })

  test('rejects a check value that it cannot interpret', () => {
    expect(() => parseCsvRows('Done,Item\nyes,Milk\nmaybe,Rolls')).toThrow(
      new FileError({ code: 'unknownCheckValue', value: 'maybe', item: 'Rolls' }),
    )
  })
})
