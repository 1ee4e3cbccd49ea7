import * as z from 'zod/mini'
import { PALETTE_COLORS } from './palette'
import { RESET_MODES } from './resetSchedule'
import { SORT_COLUMNS, SORT_DIRECTIONS, type TableDocument } from './table'

const id = z.string().check(z.regex(/^[\w-]{1,64}$/))
const timestamp = z.int().check(z.nonnegative())
const count = z.int().check(z.nonnegative())
const localTime = z.union([
  z.literal(''),
  z.iso.datetime({ local: true, precision: -1 }).check(z.length(16)),
])

const scheduleSchema = z.object({
  mode: z.enum(RESET_MODES),
  time: z.iso.time({ precision: -1 }),
  weekdays: z.array(z.int().check(z.gte(1), z.lte(7))),
  monthDay: z.int().check(z.gte(1), z.lte(31)),
  effectiveFrom: localTime,
  previousCutoff: localTime,
})

const tableSchema = z.object({
  id,
  createdAt: timestamp,
  completionRecords: z.record(z.iso.date(), z.object({ checkedCount: count, totalCount: count })),
  name: z.string(),
  nameTimestamp: timestamp,
  icon: z.string(),
  iconTimestamp: timestamp,
  color: z.enum(PALETTE_COLORS),
  colorTimestamp: timestamp,
  categoryLabel: z.string(),
  categoryLabelTimestamp: timestamp,
  itemLabel: z.string(),
  itemLabelTimestamp: timestamp,
  sortColumn: z.enum(SORT_COLUMNS),
  sortColumnTimestamp: timestamp,
  sortDirection: z.enum(SORT_DIRECTIONS),
  sortDirectionTimestamp: timestamp,
  hideChecked: z.boolean(),
  hideCheckedTimestamp: timestamp,
  schedule: scheduleSchema,
  scheduleTimestamp: timestamp,
  deletedAt: z.nullable(timestamp),
  deletedAtTimestamp: timestamp,
})

const rowSchema = z.object({
  id,
  item: z.string(),
  itemTimestamp: timestamp,
  category: z.string(),
  categoryTimestamp: timestamp,
  position: z.int(),
  positionTimestamp: timestamp,
  checkedLocalTime: z.nullable(localTime),
  checkedLocalTimeTimestamp: timestamp,
  deletedAt: z.nullable(timestamp),
  deletedAtTimestamp: timestamp,
})

/** Validates a table from a sync file or a backup. */
export const tableDocumentSchema: z.ZodMiniType<TableDocument> = z.object({
  table: tableSchema,
  rows: z.array(rowSchema),
})
