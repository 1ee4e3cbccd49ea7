import { useTranslation } from 'react-i18next'
import { getLocalDate, getTimeOfDay } from '@/domain/localTime'
import { useServices } from '@/features/app/services'
import { useLocalTime } from '@/features/app/useLocalTime'
import { useSettings } from '@/features/app/useSettings'
import { useDateFormatter } from '@/lib/useDateFormatter'
import { useSyncState } from './SyncProvider'

/** Returns the line under the sync switch: the progress, or the time of the last sync. */
export function useSyncStatusText(): string {
  const { t } = useTranslation()
  const { clock, driveProvider } = useServices()
  const { syncEnabled, lastSyncAt } = useSettings()
  const { status, progress } = useSyncState()
  const formatter = useDateFormatter()
  const today = getLocalDate(useLocalTime())

  if (!syncEnabled) return t(`sync.off.${driveProvider.kind}`)
  if (status === 'syncing') {
    if (!progress || progress.totalCount === 1) return t('sync.syncing')
    const { phase, completedCount, totalCount } = progress
    return t(`sync.progress.${phase}`, { number: completedCount + 1, totalCount })
  }
  if (lastSyncAt === null) return t('sync.neverSynced')

  const localTime = clock.toLocalTime(lastSyncAt)
  const time = formatter.formatTime(getTimeOfDay(localTime))
  const date = formatter.formatDate(localTime, 'short')
  return t(status === 'idle' ? 'sync.upToDate' : 'sync.lastSynced', {
    time: getLocalDate(localTime) === today ? time : t('sync.dateAndTime', { date, time }),
  })
}
