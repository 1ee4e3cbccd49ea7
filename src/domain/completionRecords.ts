import { addLocalMinutes, getLocalDate } from './localTime'
import { getNextSlot } from './resetSchedule'
import {
  getClearingSlot,
  getLaterLocalTime,
  getProgress,
  readStoredLocalTime,
  type CheckTimeCount,
  type ResetState,
} from './resetState'
import type { CompletionRecords, Progress, StoredSchedule, SyncedTable } from './table'

/** Ten years. It bounds the work for a schedule that was set under a clock far in the past. */
const MAX_MISSED_PERIOD_AGE_MINUTES = 10 * 365 * 24 * 60

/** Returns `stored` itself unless one of `candidates` is new or `isBetter` than its record. */
function keepBestRecords(
  stored: CompletionRecords,
  candidates: CompletionRecords,
  isBetter: (candidate: Progress, record: Progress) => boolean,
): CompletionRecords {
  const replacements = Object.entries(candidates).filter(([date, candidate]) => {
    const record = stored[date]
    return !record || isBetter(candidate, record)
  })
  return replacements.length === 0 ? stored : { ...stored, ...Object.fromEntries(replacements) }
}

function countExpiredChecks(
  schedule: StoredSchedule,
  counts: readonly CheckTimeCount[],
  state: ResetState,
): CompletionRecords {
  const previousCutoff = readStoredLocalTime(schedule.previousCutoff, state.maxValidLocalTime)
  const { totalCount } = getProgress(counts, state)
  const records: CompletionRecords = {}
  for (const { checkedLocalTime, rowCount } of counts) {
    if (!checkedLocalTime || checkedLocalTime < previousCutoff || checkedLocalTime >= state.cutoff)
      continue
    const slot = getClearingSlot(schedule, checkedLocalTime, state)
    if (slot === null) continue
    const date = getLocalDate(slot)
    records[date] = { checkedCount: (records[date]?.checkedCount ?? 0) + rowCount, totalCount }
  }
  return records
}

/** Adds the table's expired checks to its records. A record's `checkedCount` never decreases. */
export function updateCompletionRecords(
  table: Pick<SyncedTable, 'schedule' | 'completionRecords'>,
  counts: readonly CheckTimeCount[],
  state: ResetState,
): CompletionRecords {
  return keepBestRecords(
    table.completionRecords,
    countExpiredChecks(table.schedule, counts, state),
    (candidate, record) => candidate.checkedCount > record.checkedCount,
  )
}

/** Adds an empty record for each ended period of the current schedule that had no checks. */
export function addMissedRecords(
  { schedule, completionRecords }: Pick<SyncedTable, 'schedule' | 'completionRecords'>,
  { localNow }: ResetState,
): CompletionRecords {
  const earliestTime = addLocalMinutes(localNow, -MAX_MISSED_PERIOD_AGE_MINUTES)
  const records = { ...completionRecords }
  let slot = getNextSlot(schedule, getLaterLocalTime(schedule.effectiveFrom, earliestTime))
  while (slot !== null && slot <= localNow) {
    records[getLocalDate(slot)] ??= { checkedCount: 0, totalCount: 0 }
    slot = getNextSlot(schedule, slot)
  }
  return records
}

export function mergeCompletionRecords(
  local: CompletionRecords,
  remote: CompletionRecords,
): CompletionRecords {
  return keepBestRecords(local, remote, (candidate, record) =>
    candidate.checkedCount === record.checkedCount
      ? candidate.totalCount > record.totalCount
      : candidate.checkedCount > record.checkedCount,
  )
}
