import { foldText } from '@/domain/search'
import type { TableDetails } from '@/domain/table'
import type { Template } from '@/domain/template'
import type { Queryable, Transaction } from './database'
import { upsertRecords } from './upsertRecords'

const TEMPLATE_COLUMNS = ['id', 'name', 'icon', 'color', 'categoryLabel', 'itemLabel']
const ROW_COLUMNS = ['templateId', 'position', 'category', 'item', 'foldedItem']

type StoredTemplate = TableDetails & { id: string }

export type TemplateSummary = StoredTemplate & { rowCount: number }

async function attachRows(database: Queryable, stored: StoredTemplate): Promise<Template> {
  const rows = await database.queryAll<Template['rows'][number]>(
    'SELECT category, item FROM templateRows WHERE templateId = ? ORDER BY position',
    [stored.id],
  )
  return { ...stored, builtIn: false, rows }
}

export async function findSavedTemplate(
  database: Queryable,
  templateId: string,
): Promise<Template | null> {
  const [stored] = await database.queryAll<StoredTemplate>('SELECT * FROM templates WHERE id = ?', [
    templateId,
  ])
  return stored ? attachRows(database, stored) : null
}

/** Returns the templates oldest first, so that inserting them elsewhere keeps their order. */
export async function listSavedTemplates(database: Queryable): Promise<Template[]> {
  const stored = await database.queryAll<StoredTemplate>('SELECT * FROM templates ORDER BY rowid')
  return Promise.all(stored.map((template) => attachRows(database, template)))
}

/** Returns the templates newest first, without their rows. */
export function listSavedTemplateSummaries(database: Queryable): Promise<TemplateSummary[]> {
  return database.queryAll(
    `SELECT *, (SELECT count(*) FROM templateRows WHERE templateId = templates.id) AS rowCount
     FROM templates ORDER BY rowid DESC`,
  )
}

export async function insertTemplate(
  transaction: Transaction,
  { rows, ...details }: Template,
): Promise<void> {
  const records = rows.map(({ category, item }, position) => ({
    templateId: details.id,
    position,
    category,
    item,
    foldedItem: foldText(item),
  }))
  await upsertRecords(transaction, 'templates', TEMPLATE_COLUMNS, [details])
  await upsertRecords(transaction, 'templateRows', ROW_COLUMNS, records)
  transaction.publishChange({ type: 'templates' })
}

export async function updateTemplateName(
  transaction: Transaction,
  templateId: string,
  name: string,
): Promise<void> {
  await transaction.execute('UPDATE templates SET name = ? WHERE id = ?', [name, templateId])
  transaction.publishChange({ type: 'templates' })
}

export async function removeTemplate(transaction: Transaction, templateId: string): Promise<void> {
  await transaction.execute('DELETE FROM templateRows WHERE templateId = ?', [templateId])
  await transaction.execute('DELETE FROM templates WHERE id = ?', [templateId])
  transaction.publishChange({ type: 'templates' })
}
