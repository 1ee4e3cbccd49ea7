import { addMissedRecords } from './completionRecords'
import { getLocalDate, type LocalDate, type LocalTime } from './localTime'
import { getNextSlot } from './resetSchedule'
import { getResetState, type ScheduledTable } from './resetState'
import type { Progress, SyncedTable } from './table'

/** The period between two resets. */
export interface PastRun extends Progress {
  /** Null for the oldest run if its schedule has been replaced. */
  startDate: LocalDate | null
  endDate: LocalDate
  hasCurrentSchedule: boolean
}

export function isMissed(run: Progress): boolean {
  return run.checkedCount === 0
}

export function isComplete(run: Progress): boolean {
  return !isMissed(run) && run.checkedCount >= run.totalCount
}

/** Returns the runs that have ended, missed ones included, newest first. */
export function listPastRuns(
  table: ScheduledTable & Pick<SyncedTable, 'completionRecords'>,
  deviceLocalTime: LocalTime,
): PastRun[] {
  const state = getResetState(table, deviceLocalTime)
  const firstSlot = getNextSlot(table.schedule, table.schedule.effectiveFrom)
  // A device in another zone, or a wrong clock, can record a date that this device has not reached.
  const records = Object.entries(addMissedRecords(table, state))
    .filter(([endDate]) => endDate <= getLocalDate(state.localNow))
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))

  return records.map(([endDate, progress], index) => {
    const hasCurrentSchedule = firstSlot !== null && endDate >= getLocalDate(firstSlot)
    const scheduleStartDate = hasCurrentSchedule ? getLocalDate(table.schedule.effectiveFrom) : null
    const startDate = records[index + 1]?.[0] ?? scheduleStartDate
    return { ...progress, startDate, endDate, hasCurrentSchedule }
  })
}

/** Counts the consecutive complete runs at the start of `runs`. */
export function countStreak(runs: readonly Progress[]): number {
  const index = runs.findIndex((run) => !isComplete(run))
  return index === -1 ? runs.length : index
}
