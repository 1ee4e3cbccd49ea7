import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { Badge } from '@/components/ui/Badge'
import type { Schedule } from '@/domain/resetSchedule'
import { useScheduleSummary } from './useScheduleSummary'

export function ScheduleBadge({ schedule }: { schedule: Schedule }): ReactNode {
  const summary = useScheduleSummary(schedule)
  return schedule.mode === 'off' ? null : <Badge icon={RotateCw} label={summary} />
}
