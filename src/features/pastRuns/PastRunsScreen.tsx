import { router } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { DetailScreen } from '@/components/ui/DetailScreen'
import { EmptyState } from '@/components/ui/EmptyState'
import { Notice } from '@/components/ui/Notice'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { listPastRuns } from '@/domain/pastRuns'
import type { TableRecord } from '@/domain/table'
import { useLocalTime } from '@/features/app/useLocalTime'
import { TableRemovedScreen } from '@/features/grid/TableRemovedScreen'
import { useNextReset } from '@/features/reset/useNextReset'
import { useRouteTable } from '@/features/reset/useRouteTable'
import { RunChart } from './RunChart'
import { RunList } from './RunList'
import { RunTotals } from './RunTotals'

function openAutoReset(tableId: string): void {
  router.navigate({ pathname: '/auto-reset/[tableId]', params: { tableId } })
}

function RunsEmptyState({ table }: { table: TableRecord }): ReactNode {
  const { t } = useTranslation()
  const nextReset = useNextReset(table)
  const message = nextReset
    ? t('pastRuns.empty.scheduled', { nextReset: nextReset.title })
    : t('pastRuns.empty.unscheduled')
  return (
    <EmptyState illustration="chart" title={t('pastRuns.empty.title')} message={message}>
      <Button
        variant={nextReset ? 'outline' : 'primary'}
        label={t(nextReset ? 'pastRuns.changeSchedule' : 'pastRuns.setUp')}
        onPress={() => openAutoReset(table.id)}
      />
    </EmptyState>
  )
}

function PastRuns({ table }: { table: TableRecord }): ReactNode {
  const { t } = useTranslation()
  const localTime = useLocalTime()
  const runs = useMemo(() => listPastRuns(table, localTime), [table, localTime])
  if (runs.length === 0) return <RunsEmptyState table={table} />

  const header = (
    <View className="gap-2.5 pb-2.5">
      {table.schedule.mode === 'off' && (
        <Notice
          message={t('pastRuns.paused')}
          actions={[{ label: t('pastRuns.setUp'), onPress: () => openAutoReset(table.id) }]}
        />
      )}
      <RunTotals runs={runs} />
      <RunChart table={table} runs={runs} />
    </View>
  )
  return <RunList table={table} runs={runs} localTime={localTime} header={header} />
}

export function PastRunsScreen(): ReactNode {
  const { t } = useTranslation()
  const table = useRouteTable()
  if (table === undefined) return null
  if (table === null) return <TableRemovedScreen />
  return (
    <DetailScreen
      title={table.name}
      leading={<TableIcon icon={table.icon} color={table.color} size={28} />}
      isScrollable={false}
    >
      <Text
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.5}
        className="px-5 pb-3 pt-2"
      >
        {t('pastRuns.title')}
      </Text>
      <PastRuns table={table} />
    </DetailScreen>
  )
}
