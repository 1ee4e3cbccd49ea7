import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { Badge } from '@/components/ui/Badge'
import type { ScheduledTable } from '@/domain/resetState'
import { useNextReset } from './useNextReset'

export function NextResetBadge({ table }: { table: ScheduledTable }): ReactNode {
  const nextReset = useNextReset(table)
  return nextReset && <Badge icon={RotateCw} label={nextReset.summary} />
}
