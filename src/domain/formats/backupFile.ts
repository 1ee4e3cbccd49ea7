import * as z from 'zod/mini'
import type { Timestamp } from '../localTime'
import { PALETTE_COLORS } from '../palette'
import type { TableDocument } from '../table'
import { tableDocumentSchema } from '../tableDocumentSchema'
import type { Template } from '../template'
import { parseVersionedJson, validateFields } from './versionedJson'

const BACKUP_FORMAT = 'retick-backup'
const BACKUP_VERSION = 1

/** Quotes inside JSON strings are escaped, so no text of a table matches this. */
const FORMAT_FIELD = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`)

interface Backup<Table> {
  createdAt: Timestamp
  tables: Table[]
  templates: Template[]
}

const requiredText = z.string().check(z.trim(), z.minLength(1))

const templateSchema = z.object({
  id: requiredText,
  name: requiredText,
  icon: z.string(),
  color: z.enum(PALETTE_COLORS),
  categoryLabel: requiredText,
  itemLabel: requiredText,
  builtIn: z.literal(false),
  rows: z.array(z.object({ category: z.string(), item: z.string() })),
})

const backupSchema = z.object({
  createdAt: z.pipe(z.iso.datetime(), z.transform(Date.parse)),
  tables: z.array(z.unknown()),
  templates: z.array(templateSchema),
})

export function formatBackup({ createdAt, tables, templates }: Backup<TableDocument>): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date(createdAt).toISOString(),
    tables,
    templates,
  })
}

export function isBackup(text: string): boolean {
  return FORMAT_FIELD.test(text)
}

/** Leaves each table to `validateBackupTable`, so that a large backup is validated in steps. */
export function parseBackup(text: string): Backup<unknown> {
  return parseVersionedJson(text, BACKUP_VERSION, backupSchema)
}

export function validateBackupTable(value: unknown, index: number): TableDocument {
  return validateFields(tableDocumentSchema, value, ['tables', index])
}
