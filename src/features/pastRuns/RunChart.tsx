import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useTheme } from '@/design/ThemeProvider'
import { isComplete, isMissed, type PastRun } from '@/domain/pastRuns'
import type { TableRecord } from '@/domain/table'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { getSingleRunDate } from './runText'

const BAR_COUNT = 12
const MIN_BAR_HEIGHT = 4
const INCOMPLETE_BAR_OPACITY = 0.5

function RunBar({ run, color }: { run: PastRun; color: string }): ReactNode {
  return (
    <View className="flex-1 justify-end overflow-hidden rounded-md bg-muted">
      {!isMissed(run) && (
        <View
          className="rounded-md"
          style={{
            height: `${(100 * run.checkedCount) / run.totalCount}%`,
            minHeight: MIN_BAR_HEIGHT,
            backgroundColor: color,
            opacity: isComplete(run) ? 1 : INCOMPLETE_BAR_OPACITY,
          }}
        />
      )}
    </View>
  )
}

function UpcomingBar(): ReactNode {
  return (
    <View className="flex-1 justify-end">
      <View className="h-1 rounded-full bg-muted" />
    </View>
  )
}

/** Draws the latest of `runs`, which are newest first, from the oldest to the newest. */
export function RunChart({ table, runs }: { table: TableRecord; runs: PastRun[] }): ReactNode {
  const { t } = useTranslation()
  const { formatDate, formatDateRange } = useDateFormatter()
  const { fill } = useTheme().palette[table.color]
  const chartRuns = runs.slice(0, BAR_COUNT).reverse()
  const upcomingBarCount = BAR_COUNT - chartRuns.length
  const boundaryDates = chartRuns
    .filter((_, index) => index === 0 || index === chartRuns.length - 1)
    .map((run) => getSingleRunDate(run, table.schedule.time) ?? run.endDate)
  const [firstDate, lastDate] = boundaryDates
  const axisLabels =
    upcomingBarCount > 0 && firstDate && lastDate
      ? [formatDateRange(firstDate, lastDate)]
      : boundaryDates.map((date) => formatDate(date, 'short'))
  const label = t('pastRuns.chartLabel', {
    count: chartRuns.length,
    completeCount: chartRuns.filter(isComplete).length,
    missedCount: chartRuns.filter(isMissed).length,
  })

  return (
    <Card accessible role="img" aria-label={label} className="gap-2 p-4">
      <View className="h-[104px] flex-row gap-2">
        {chartRuns.map((run) => (
          <RunBar key={run.endDate} run={run} color={fill} />
        ))}
        {Array.from({ length: upcomingBarCount }, (_, index) => (
          <UpcomingBar key={index} />
        ))}
      </View>
      <View className="flex-row justify-between">
        {axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="caption">
            {axisLabel}
          </Text>
        ))}
      </View>
    </Card>
  )
}
