import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { ScheduledTable } from '@/domain/resetState'
import { cn } from '@/lib/cn'
import { useNextReset } from './useNextReset'

/** Has three lines with and without a schedule, so that the controls below it do not move. */
export function NextResetCard({ table }: { table: ScheduledTable }): ReactNode {
  const { t } = useTranslation()
  const nextReset = useNextReset(table)
  const tone = nextReset ? 'accent' : 'muted'
  return (
    <View
      accessible
      aria-live="polite"
      className={cn(
        'flex-row items-center gap-3 rounded-2xl p-4',
        nextReset ? 'bg-accent-tint' : 'bg-muted',
      )}
    >
      <Icon icon={nextReset ? RotateCw : RefreshCwOff} tone={tone} size={30} />
      <View className="flex-1">
        <Text variant="caption" tone={tone} className="font-medium">
          {t('reset.next.label')}
        </Text>
        <Text variant="sheetTitle">{nextReset?.title ?? t('reset.next.none')}</Text>
        <Text variant="caption">{nextReset?.detail ?? t('reset.next.noneDetail')}</Text>
      </View>
    </View>
  )
}
