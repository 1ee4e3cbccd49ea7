/** The data that the app shares with its widgets. It holds no null, which iOS cannot store. */
import * as z from 'zod/mini'
import { PALETTE_COLORS } from './palette'
import { localTimeSchema, timestampSchema } from './tableDocumentSchema'

const widgetRowSchema = z.object({
  id: z.string(),
  item: z.string(),
  checked: z.boolean(),
  /** The timestamp of the row's check field, which a tap must exceed to win the merge. */
  checkTimestamp: z.number(),
})

export const widgetTableSchema = z.object({
  id: z.string(),
  /** Differs whenever the stored table, its rows or its cutoff differ. */
  revision: z.string(),
  name: z.string(),
  icon: z.string(),
  color: z.enum(PALETTE_COLORS),
  checkedCount: z.number(),
  totalCount: z.number(),
  /** In the order that applies while no row is checked. */
  rows: z.array(widgetRowSchema),
  /** How checks reorder `rows` for display. */
  rowOrder: z.enum(['fixed', 'uncheckedFirst', 'checkedFirst']),
  /** The cutoff from which `checked` and `checkedCount` were derived. */
  cutoff: z.string(),
  /** The slots after `cutoff`, ascending. */
  upcomingSlots: z.array(z.string()),
})

/** A tap holds the resulting value instead of a toggle, so merging it twice changes nothing. */
export const widgetTapSchema = z.object({
  tableId: z.string(),
  rowId: z.string(),
  checked: z.boolean(),
  localTime: localTimeSchema,
  timestamp: timestampSchema,
})

export type WidgetRow = z.infer<typeof widgetRowSchema>
export type WidgetTable = z.infer<typeof widgetTableSchema>
export type WidgetTap = z.infer<typeof widgetTapSchema>
