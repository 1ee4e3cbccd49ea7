import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { countStreak, isComplete, type PastRun } from '@/domain/pastRuns'

function StatisticCard({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${value} ${caption}`}
      className="min-w-[45%] grow gap-1 p-3.5"
    >
      <Text isTabular variant="tableTitle">
        {value}
      </Text>
      <Text variant="caption">{caption}</Text>
    </Card>
  )
}

export function RunTotals({ runs }: { runs: PastRun[] }): ReactNode {
  const { t } = useTranslation()
  const completeCount = runs.filter(isComplete).length
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <StatisticCard value={String(countStreak(runs))} caption={t('pastRuns.streak')} />
      <StatisticCard
        value={t('pastRuns.totalValue', { completeCount, runCount: runs.length })}
        caption={t('pastRuns.total', { count: runs.length })}
      />
    </View>
  )
}
