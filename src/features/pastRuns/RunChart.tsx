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

const MAX_BAR_COUNT = 12
const MAX_BAR_WIDTH = 64
const MIN_BAR_HEIGHT = 4
const INCOMPLETE_BAR_OPACITY = 0.5

function RunBar({ run, color }: { run: PastRun; color: string }): ReactNode {
  return (
    <View className="flex-1 justify-end overflow-hidden rounded-md bg-background">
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

/** Draws the latest of `runs`, which are newest first, from the oldest to the newest. */
export function RunChart({ table, runs }: { table: TableRecord; runs: PastRun[] }): ReactNode {
  const { t } = useTranslation()
  const { formatDate } = useDateFormatter()
  const { fill } = useTheme().palette[table.color]
  const chartRuns = runs.slice(0, MAX_BAR_COUNT).reverse()
  const labeledRuns = chartRuns.filter((_, index) => index === 0 || index === chartRuns.length - 1)
  const label = t('pastRuns.chartLabel', {
    count: chartRuns.length,
    completeCount: chartRuns.filter(isComplete).length,
    missedCount: chartRuns.filter(isMissed).length,
  })

  return (
    <Card accessible role="img" aria-label={label} className="p-4">
      <View
        className="w-full gap-2 self-center"
        style={{ maxWidth: chartRuns.length * MAX_BAR_WIDTH }}
      >
        <View className="h-[104px] flex-row gap-2">
          {chartRuns.map((run) => (
            <RunBar key={run.endDate} run={run} color={fill} />
          ))}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {labeledRuns.map((run) => (
            <Text key={run.endDate} variant="caption">
              {formatDate(getSingleRunDate(run, table.schedule.time) ?? run.endDate, 'short')}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  )
}
