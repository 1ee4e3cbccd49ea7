import type { Schedule } from '@/domain/resetSchedule'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { formatScheduleSummary } from './scheduleText'

export function useScheduleSummary(schedule: Schedule): string {
  return formatScheduleSummary(schedule, useDateFormatter())
}
