import { listSavedTemplates, listSavedTemplateSummaries } from '@/db/templateRepository'
import { addRows } from '@/features/grid/rowCommands'
import { updateTable } from '@/features/tables/tableCommands'
import { loadTableContent } from '@/features/tables/tableQueries'
import { createTestContext, type TestContext } from '../../../test/createTestContext'
import { expectAtomicFailure } from '../../../test/expectAtomicFailure'
import { parseRowNotation, readRows, seedTable } from '../../../test/tableHelpers'
import {
  createTableFromTemplate,
  deleteTemplate,
  renameTemplate,
  saveTableAsTemplate,
} from './templateCommands'
import { findTemplate } from './templateQueries'

const NEW_TABLE = { name: 'Lake trip', icon: 'car', color: 'teal' } as const

let context: TestContext
let tableId: string

beforeEach(async () => {
  context = createTestContext()
  tableId = await seedTable(context, 'Camping', ['Sleep/Tent*', '', 'Kitchen/Stove'], {
    icon: 'tent',
    color: 'amber',
    categoryLabel: 'Box',
    itemLabel: 'Gear',
  })
})

describe('saveTableAsTemplate', () => {
  test('stores the details and the text of each non-empty row', async () => {
    const { id } = await saveTableAsTemplate(context, tableId)

    expect(await listSavedTemplates(context.database)).toEqual([
      {
        id,
        name: 'Camping',
        icon: 'tent',
        color: 'amber',
        categoryLabel: 'Box',
        itemLabel: 'Gear',
        builtIn: false,
        rows: [
          { category: 'Sleep', item: 'Tent' },
          { category: 'Kitchen', item: 'Stove' },
        ],
      },
    ])
  })

  test('ignores the sort and the filter', async () => {
    await updateTable(context, tableId, { sortColumn: 'item', filterCategory: 'Kitchen' })

    const { rows } = await saveTableAsTemplate(context, tableId)

    expect(rows.map((row) => row.item)).toEqual(['Tent', 'Stove'])
  })

  test('lists the newest template first', async () => {
    await saveTableAsTemplate(context, tableId)
    await saveTableAsTemplate(context, await seedTable(context, 'Empty'))

    expect(await listSavedTemplateSummaries(context.database)).toMatchObject([
      { name: 'Empty', rowCount: 0 },
      { name: 'Camping', rowCount: 2 },
    ])
  })
})

describe('with a saved template', () => {
  let templateId: string

  beforeEach(async () => {
    templateId = (await saveTableAsTemplate(context, tableId)).id
  })

  test('a new table has its rows, unchecked', async () => {
    const newTableId = await createTableFromTemplate(context, templateId, NEW_TABLE)

    expect(await readRows(context, newTableId)).toEqual(['Sleep/Tent', 'Kitchen/Stove'])
  })

  test('a new table has its column labels with the chosen name, icon and color', async () => {
    const newTableId = await createTableFromTemplate(context, templateId, NEW_TABLE)

    const content = await loadTableContent(context, newTableId)
    expect(content?.table).toMatchObject({ ...NEW_TABLE, categoryLabel: 'Box', itemLabel: 'Gear' })
  })

  test('a later change to the table leaves it unchanged', async () => {
    await addRows(context, { tableId, rows: [parseRowNotation('Lantern')] })

    expect((await findTemplate(context.database, templateId))?.rows).toHaveLength(2)
  })

  test('renaming stores the trimmed name', async () => {
    await renameTemplate(context, templateId, '  Weekend camping ')

    expect((await findTemplate(context.database, templateId))?.name).toBe('Weekend camping')
  })

  test('renaming rejects a blank name', async () => {
    await expect(renameTemplate(context, templateId, ' ')).rejects.toThrow('must not be blank')
  })

  test('deleting removes it with its rows', async () => {
    await deleteTemplate(context, templateId)

    expect(context.connection.dumpTables()).toMatchObject({ templates: [], templateRows: [] })
  })

  test('no table is created from it once it is deleted', async () => {
    await deleteTemplate(context, templateId)

    await expect(createTableFromTemplate(context, templateId, NEW_TABLE)).rejects.toThrow(
      'No template has templateId',
    )
  })

  test.each([
    ['saveTableAsTemplate', () => saveTableAsTemplate(context, tableId)],
    ['createTableFromTemplate', () => createTableFromTemplate(context, templateId, NEW_TABLE)],
    ['renameTemplate', () => renameTemplate(context, templateId, 'Hiking')],
    ['deleteTemplate', () => deleteTemplate(context, templateId)],
  ])('%s changes nothing on a full disk', async (_name, runCommand) => {
    await expectAtomicFailure(context, runCommand)
  })
})
