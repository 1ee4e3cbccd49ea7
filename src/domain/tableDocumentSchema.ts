import * as z from 'zod/mini'
import { PALETTE_COLORS } from './palette'
import { RESET_MODES } from './resetSchedule'
import { SORT_COLUMNS, SORT_DIRECTIONS, type TableDocument } from './table'

export const timestampSchema = z.int().check(z.nonnegative())
export const localTimeSchema = z.iso.datetime({ local: true, precision: -1 }).check(z.length(16))

const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/))
const countSchema = z.int().check(z.nonnegative())
const storedLocalTimeSchema = z.union([z.literal(''), localTimeSchema])

const scheduleSchema = z.object({
  mode: z.enum(RESET_MODES),
  time: z.iso.time({ precision: -1 }),
  weekdays: z.array(z.int().check(z.gte(1), z.lte(7))),
  monthDay: z.int().check(z.gte(1), z.lte(31)),
  effectiveFrom: storedLocalTimeSchema,
  previousCutoff: storedLocalTimeSchema,
})

const tableSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  completionRecords: z.record(
    z.iso.date(),
    z.object({ checkedCount: countSchema, totalCount: countSchema }),
  ),
  name: z.string(),
  nameTimestamp: timestampSchema,
  icon: z.string(),
  iconTimestamp: timestampSchema,
  color: z.enum(PALETTE_COLORS),
  colorTimestamp: timestampSchema,
  categoryLabel: z.string(),
  categoryLabelTimestamp: timestampSchema,
  itemLabel: z.string(),
  itemLabelTimestamp: timestampSchema,
  sortColumn: z.enum(SORT_COLUMNS),
  sortColumnTimestamp: timestampSchema,
  sortDirection: z.enum(SORT_DIRECTIONS),
  sortDirectionTimestamp: timestampSchema,
  hideChecked: z.boolean(),
  hideCheckedTimestamp: timestampSchema,
  schedule: scheduleSchema,
  scheduleTimestamp: timestampSchema,
  deletedAt: z.nullable(timestampSchema),
  deletedAtTimestamp: timestampSchema,
})

const rowSchema = z.object({
  id: idSchema,
  item: z.string(),
  itemTimestamp: timestampSchema,
  category: z.string(),
  categoryTimestamp: timestampSchema,
  position: z.int(),
  positionTimestamp: timestampSchema,
  checkedLocalTime: z.nullable(storedLocalTimeSchema),
  checkedLocalTimeTimestamp: timestampSchema,
  deletedAt: z.nullable(timestampSchema),
  deletedAtTimestamp: timestampSchema,
})

/** Validates a table from a sync file or a backup. */
export const tableDocumentSchema: z.ZodMiniType<TableDocument> = z.object({
  table: tableSchema,
  rows: z.array(rowSchema),
})
