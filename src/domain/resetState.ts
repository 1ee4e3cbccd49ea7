/**
 * A scheduled reset writes no rows. A check stores its local time and counts until the next slot,
 * so every device and widget derives the same state from its clock.
 */
import { addLocalMinutes, type LocalTime } from './localTime'
import { getLatestSlot, getNextSlot, type Schedule } from './resetSchedule'
import type { Row, RowSource } from './row'
import type { Progress, StoredSchedule, TableRecord } from './table'

/** The widest difference between two time zones. */
const MAX_ZONE_DIFFERENCE_MINUTES = 26 * 60

export type ScheduledTable = Pick<TableRecord, 'schedule' | 'lastResetSlot'>

export interface ResetState {
  /** The device's local time, held at the last recorded slot so that no slot fires twice. */
  localNow: LocalTime
  /** Checks made before this local time no longer count. */
  cutoff: LocalTime
  /** A stored local time after this one came from a wrong clock. */
  maxValidLocalTime: LocalTime
}

/** The number of a table's live rows that share one `checkedLocalTime`. */
export interface CheckTimeCount {
  checkedLocalTime: LocalTime | null
  rowCount: number
}

export function getLaterLocalTime(first: LocalTime, second: LocalTime): LocalTime {
  return first > second ? first : second
}

/** Returns `storedTime`, or `''` if it came from a wrong clock. */
export function readStoredLocalTime(
  storedTime: LocalTime,
  maxValidLocalTime: LocalTime,
): LocalTime {
  return storedTime > maxValidLocalTime ? '' : storedTime
}

export function getResetState(
  { schedule, lastResetSlot }: ScheduledTable,
  deviceLocalTime: LocalTime,
): ResetState {
  const maxValidLocalTime = addLocalMinutes(deviceLocalTime, MAX_ZONE_DIFFERENCE_MINUTES)
  const localNow = getLaterLocalTime(
    deviceLocalTime,
    readStoredLocalTime(lastResetSlot, maxValidLocalTime),
  )
  const effectiveFrom = readStoredLocalTime(schedule.effectiveFrom, maxValidLocalTime)
  const previousCutoff = readStoredLocalTime(schedule.previousCutoff, maxValidLocalTime)
  const latestSlot = getLatestSlot(schedule, localNow)
  const cutoff = latestSlot !== null && latestSlot > effectiveFrom ? latestSlot : previousCutoff
  return { localNow, cutoff, maxValidLocalTime }
}

export function isChecked(checkedLocalTime: LocalTime | null, state: ResetState): boolean {
  return (
    checkedLocalTime !== null &&
    readStoredLocalTime(checkedLocalTime, state.maxValidLocalTime) >= state.cutoff
  )
}

/** Returns the `checkedLocalTime` to store for a row that is set to `checked` now. */
export function getCheckedLocalTime(checked: boolean, state: ResetState): LocalTime | null {
  return checked ? getLaterLocalTime(state.localNow, state.cutoff) : null
}

/** Returns the slot that clears a check made at `localTime`, or null if the schedule is off. */
export function getClearingSlot(
  schedule: StoredSchedule,
  localTime: LocalTime,
  state: ResetState,
): LocalTime | null {
  const effectiveFrom = readStoredLocalTime(schedule.effectiveFrom, state.maxValidLocalTime)
  return getNextSlot(schedule, getLaterLocalTime(localTime, effectiveFrom))
}

/** Returns `schedule` as it is stored. It keeps the cutoff, so it clears and revives no check. */
export function createStoredSchedule(
  { mode, time, weekdays, monthDay }: Schedule,
  state: ResetState,
): StoredSchedule {
  const effectiveFrom = getLaterLocalTime(state.localNow, state.cutoff)
  return { mode, time, weekdays, monthDay, effectiveFrom, previousCutoff: state.cutoff }
}

export function toRow(
  { id, position, category, item, checkedLocalTime }: RowSource,
  state: ResetState,
): Row {
  return { id, position, category, item, checked: isChecked(checkedLocalTime, state) }
}

export function getProgress(counts: readonly CheckTimeCount[], state: ResetState): Progress {
  const progress = { checkedCount: 0, totalCount: 0 }
  for (const { checkedLocalTime, rowCount } of counts) {
    progress.totalCount += rowCount
    if (isChecked(checkedLocalTime, state)) progress.checkedCount += rowCount
  }
  return progress
}
