import { differenceInYears } from 'date-fns/differenceInYears'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow, type ListPosition } from '@/components/ui/ListRow'
import { ProgressRing } from '@/components/ui/ProgressRing'
import { toCalendarDay, type LocalTime } from '@/domain/localTime'
import { isMissed, type PastRun } from '@/domain/pastRuns'
import type { TableRecord } from '@/domain/table'
import type { DateFormatter } from '@/lib/dateFormatter'
import { formatRunPeriod } from './runText'

interface RunRowProps {
  run: PastRun
  table: TableRecord
  localTime: LocalTime
  position: ListPosition
  formatter: DateFormatter
}

export function RunRow({ run, table, localTime, position, formatter }: RunRowProps): ReactNode {
  const { t } = useTranslation()
  const { checkedCount, totalCount } = run
  const endDay = toCalendarDay(run.endDate)
  const isYearAmbiguous = differenceInYears(toCalendarDay(localTime), endDay) > 0
  return (
    <ListRow
      position={position}
      title={formatRunPeriod(run, table.schedule.time, formatter)}
      subtitle={isYearAmbiguous ? String(endDay.getFullYear()) : undefined}
      value={
        isMissed(run) ? t('pastRuns.missed') : t('common.fraction', { checkedCount, totalCount })
      }
      trailing={
        <ProgressRing
          checkedCount={checkedCount}
          totalCount={totalCount}
          color={table.color}
          size={24}
        />
      }
    />
  )
}
