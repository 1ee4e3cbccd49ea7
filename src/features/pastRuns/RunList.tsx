import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { getListPosition } from '@/components/ui/ListRow'
import { SectionLabel } from '@/components/ui/Section'
import type { LocalTime } from '@/domain/localTime'
import type { PastRun } from '@/domain/pastRuns'
import type { TableRecord } from '@/domain/table'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { RunRow } from './RunRow'

interface RunListProps {
  table: TableRecord
  runs: PastRun[]
  localTime: LocalTime
  header: ReactElement
}

/** Lists the runs of the current schedule in one card, and the earlier ones in a second. */
export function RunList({ table, runs, localTime, header }: RunListProps): ReactNode {
  const { t } = useTranslation()
  const formatter = useDateFormatter()
  const currentRunCount = runs.filter((run) => run.hasCurrentSchedule).length
  return (
    <FlashList
      data={runs}
      keyExtractor={(run) => run.endDate}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      ListHeaderComponent={header}
      renderItem={({ item: run, index }) => (
        <>
          {index === currentRunCount && table.schedule.mode !== 'off' && (
            <SectionLabel title={t('pastRuns.earlierSchedule')} className="pt-4" />
          )}
          <RunRow
            run={run}
            table={table}
            localTime={localTime}
            formatter={formatter}
            position={
              run.hasCurrentSchedule
                ? getListPosition(index, currentRunCount)
                : getListPosition(index - currentRunCount, runs.length - currentRunCount)
            }
          />
        </>
      )}
    />
  )
}
