import { getClearingSlot, getResetState, type ScheduledTable } from '@/domain/resetState'
import { useLocalTime } from '@/features/app/useLocalTime'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { describeSlot, type SlotDescription } from './scheduleText'

/** Describes the table's next reset, or returns null if it has no schedule. */
export function useNextReset(table: ScheduledTable): SlotDescription | null {
  const localTime = useLocalTime()
  const formatter = useDateFormatter()
  const state = getResetState(table, localTime)
  const slot = getClearingSlot(table.schedule, state.localNow, state)
  return slot === null ? null : describeSlot(slot, localTime, formatter)
}
