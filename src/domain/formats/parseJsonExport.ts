import * as z from 'zod/mini'
import { PALETTE_COLORS } from '../palette'
import { JSON_EXPORT_VERSION } from './formatJson'
import type { FileContent } from './tableContent'
import { parseVersionedJson } from './versionedJson'

const jsonExportSchema = z.object({
  table: z.partial(
    z.object({
      name: z.string(),
      icon: z.string(),
      color: z.enum(PALETTE_COLORS),
      categoryLabel: z.string(),
      itemLabel: z.string(),
    }),
  ),
  rows: z.array(z.object({ checked: z.boolean(), category: z.string(), item: z.string() })),
})

export function parseJsonExport(text: string): FileContent {
  const { table, rows } = parseVersionedJson(text, JSON_EXPORT_VERSION, jsonExportSchema)
  return { ...table, rows }
}
