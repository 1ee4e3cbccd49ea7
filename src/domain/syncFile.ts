/**
 * A sync file is `{ format, version, tableId, table, rows }`. Every version starts with the same
 * three keys, so that a newer or truncated file still tells which table it holds.
 */
import * as z from 'zod/mini'
import type { TableDocument } from './table'
import { tableDocumentSchema } from './tableDocumentSchema'

const FORMAT = 'retick-sync'
const VERSION = 1

const FILE_NAME_PATTERN = /retick-table-([\w-]+)[^/]*\.json$/
const HEADER_PATTERN = /^\{"format":"retick-sync","version":[1-9]\d*,"tableId":"[\w-]+"/

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int(), tableId: z.string() })

type ParsedSyncFile =
  | { kind: 'valid'; content: TableDocument }
  | { kind: 'newerVersion'; tableId: string }
  /** `tableId` is null if the text has no readable header, as in a file of another app. */
  | { kind: 'invalid'; tableId: string | null }

export function getSyncFileName(tableId: string): string {
  return `retick-table-${tableId}.json`
}

/** Finds the table id in a path that ends with the name of a sync file or of its conflict copy. */
export function findTableIdInPath(path: string): string | null {
  return FILE_NAME_PATTERN.exec(path)?.[1] ?? null
}

/** Returns ASCII, so that a truncated file is still valid UTF-8. */
export function serializeSyncFile(content: TableDocument): string {
  // Devices receive completion records in different orders, and must still produce the same text.
  const records = Object.entries(content.table.completionRecords)
  records.sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
  const table = { ...content.table, completionRecords: Object.fromEntries(records) }
  const header = { format: FORMAT, version: VERSION, tableId: table.id }
  const text = JSON.stringify({ ...header, table, rows: content.rows })
  return text.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
}

/** Parses `text` or, if it is not JSON, only its header. Returns null if that fails too. */
function parseJsonOrHeader(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    const header = HEADER_PATTERN.exec(text)?.[0]
    return header ? JSON.parse(`${header}}`) : null
  }
}

export function parseSyncFile(text: string): ParsedSyncFile {
  // Trimming also removes the byte-order mark that a text editor may have added.
  const json = parseJsonOrHeader(text.trim())
  const header = z.safeParse(headerSchema, json).data
  if (!header) return { kind: 'invalid', tableId: null }

  const { version, tableId } = header
  if (version > VERSION) return { kind: 'newerVersion', tableId }
  const content = z.safeParse(tableDocumentSchema, json).data
  return content?.table.id === tableId ? { kind: 'valid', content } : { kind: 'invalid', tableId }
}
