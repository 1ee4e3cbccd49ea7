import type { LocalDate, LocalTime, Timestamp } from './localTime'
import type { PaletteColor } from './palette'
import type { Schedule } from './resetSchedule'
import type { RowRecord } from './row'
import { writeFields, type FieldTimestamps } from './versionedFields'

export const SORT_COLUMNS = ['manual', 'checked', 'category', 'item'] as const
export const SORT_DIRECTIONS = ['asc', 'desc'] as const

export interface SortOrder {
  sortColumn: (typeof SORT_COLUMNS)[number]
  sortDirection: (typeof SORT_DIRECTIONS)[number]
}

export interface StoredSchedule extends Schedule {
  /** Slots at or before this local time do not fire. */
  effectiveFrom: LocalTime
  /** The cutoff at the time of the last schedule change. */
  previousCutoff: LocalTime
}

export interface Progress {
  checkedCount: number
  totalCount: number
}

/** The progress of each past period, keyed by the date of the slot that ended it. */
export type CompletionRecords = Record<LocalDate, Progress>

/** What a table and a template have in common. */
export interface TableDetails {
  name: string
  /** A MaterialCommunityIcons name. */
  icon: string
  color: PaletteColor
  categoryLabel: string
  itemLabel: string
}

export interface TableValues extends TableDetails, SortOrder {
  hideChecked: boolean
  schedule: StoredSchedule
  deletedAt: Timestamp | null
}

export const TABLE_FIELDS = [
  'name',
  'icon',
  'color',
  'categoryLabel',
  'itemLabel',
  'sortColumn',
  'sortDirection',
  'hideChecked',
  'schedule',
  'deletedAt',
] as const

/** The part of a table that sync files and backups hold. */
export interface SyncedTable extends TableValues, FieldTimestamps<keyof TableValues> {
  id: string
  createdAt: Timestamp
  completionRecords: CompletionRecords
}

export type CategoryColors = [category: string, color: PaletteColor][]

/** The part of a table that stays on this device. */
export interface LocalTableState {
  filterCategory: string | null
  categoryColors: CategoryColors
  /** The cutoff up to which resets are recorded. */
  lastResetSlot: LocalTime
  lastResetAt: Timestamp | null
}

export interface TableRecord extends SyncedTable, LocalTableState {}

/** A table with all of its rows, tombstones included: the unit of sync, backup and restore. */
export interface TableDocument {
  table: SyncedTable
  rows: RowRecord[]
}

export const DEFAULT_TABLE_VALUES: TableValues = {
  name: '',
  icon: 'format-list-checks',
  color: 'blue',
  categoryLabel: 'Category',
  itemLabel: 'Item',
  sortColumn: 'manual',
  sortDirection: 'asc',
  hideChecked: false,
  schedule: {
    mode: 'off',
    time: '05:00',
    weekdays: [1],
    monthDay: 1,
    effectiveFrom: '',
    previousCutoff: '',
  },
  deletedAt: null,
}

export const INITIAL_LOCAL_STATE: LocalTableState = {
  filterCategory: null,
  categoryColors: [],
  lastResetSlot: '',
  lastResetAt: null,
}

/** Creates a table with default values. Their timestamps are 0, so any write wins over them. */
export function createDefaultTable(id: string, createdAt: Timestamp): SyncedTable {
  return {
    id,
    createdAt,
    completionRecords: {},
    ...DEFAULT_TABLE_VALUES,
    nameTimestamp: 0,
    iconTimestamp: 0,
    colorTimestamp: 0,
    categoryLabelTimestamp: 0,
    itemLabelTimestamp: 0,
    sortColumnTimestamp: 0,
    sortDirectionTimestamp: 0,
    hideCheckedTimestamp: 0,
    scheduleTimestamp: 0,
    deletedAtTimestamp: 0,
  }
}

export function updateTableRecord<Table extends SyncedTable>(
  table: Table,
  changes: Partial<TableValues>,
  now: Timestamp,
): Table {
  return writeFields(TABLE_FIELDS, table, changes, now)
}

export function toSyncedTable(table: TableRecord): SyncedTable {
  const { filterCategory, categoryColors, lastResetSlot, lastResetAt, ...syncedTable } = table
  return syncedTable
}
