import type { LocalTime, Timestamp } from './localTime'
import type { TableDocument } from './table'

export type HistorySnapshot =
  | { kind: 'reset' | 'clearChecks'; rowIds: string[] }
  | ({ kind: 'deleteRow' | 'deleteTable' } & TableDocument)

export interface HistoryEntry {
  id: string
  kind: HistorySnapshot['kind']
  tableId: string
  /** How many rows the action affected. */
  rowCount: number
  /** The text of the deleted row, or `''` for the other kinds. */
  rowText: string
  /** When the action happened. For a reset this is its slot, which precedes `createdAt`. */
  localTime: LocalTime
  createdAt: Timestamp
  restoredAt: Timestamp | null
}
