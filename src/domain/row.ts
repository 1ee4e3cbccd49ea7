import type { LocalTime, Timestamp } from './localTime'
import { writeFields, type FieldTimestamps } from './versionedFields'

export type TextColumn = 'category' | 'item'

/** A row as it is typed, pasted or imported. */
export interface RowContent {
  checked: boolean
  category: string
  item: string
}

/** A live row as screens, sorting and exports receive it. */
export interface Row extends RowContent {
  id: string
  position: number
}

export interface RowValues {
  item: string
  category: string
  /** An integer. Rows sort by `(position, id)`. */
  position: number
  /** When the row was checked. `isChecked` decides whether that check still counts. */
  checkedLocalTime: LocalTime | null
  deletedAt: Timestamp | null
}

export const ROW_FIELDS = ['item', 'category', 'position', 'checkedLocalTime', 'deletedAt'] as const

/** A row as it is stored and synced. `id` is unique within its table. */
export interface RowRecord extends RowValues, FieldTimestamps<keyof RowValues> {
  id: string
}

/** The stored values from which a `Row` is derived. */
export type RowSource = Pick<
  RowRecord,
  'id' | 'position' | 'category' | 'item' | 'checkedLocalTime'
>

export function createRowRecord(
  id: string,
  values: Omit<RowValues, 'deletedAt'>,
  now: Timestamp,
): RowRecord {
  return {
    id,
    item: values.item,
    itemTimestamp: now,
    category: values.category,
    categoryTimestamp: now,
    position: values.position,
    positionTimestamp: now,
    checkedLocalTime: values.checkedLocalTime,
    checkedLocalTimeTimestamp: now,
    deletedAt: null,
    deletedAtTimestamp: now,
  }
}

export function updateRowRecord(
  row: RowRecord,
  changes: Partial<RowValues>,
  now: Timestamp,
): RowRecord {
  return writeFields(ROW_FIELDS, row, changes, now)
}

export function isLive(record: { deletedAt: Timestamp | null }): boolean {
  return record.deletedAt === null
}
