import { getLocalDate } from './localTime'
import {
  getClearingSlot,
  getProgress,
  readStoredLocalTime,
  type CheckTimeCount,
  type ResetState,
} from './resetState'
import type { CompletionRecords, Progress, StoredSchedule, SyncedTable } from './table'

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
