import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { NextResetBadge } from '@/features/reset/NextResetBadge'
import { useGridState } from '../state/useGrid'
import { useProgress } from './useProgress'

function ProgressText(): ReactNode {
  const { t } = useTranslation()
  const { checkedCount, totalCount } = useProgress()
  if (totalCount > 0 && checkedCount === totalCount) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon icon={CircleCheck} tone="success" size={16} strokeWidth={2.5} />
        <Text variant="label" tone="success" className="font-semibold">
          {t('grid.allDone')}
        </Text>
      </View>
    )
  }
  return (
    <Text tone="muted" isTabular className="text-md">
      {t('common.progress', { checkedCount, totalCount })}
    </Text>
  )
}

/** The table's icon, name, progress and next reset. */
export function TableTitle(): ReactNode {
  const table = useGridState((state) => state.view.table)
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <TableIcon icon={table.icon} color={table.color} size={52} />
      <View className="flex-1">
        <Text role="heading" variant="tableTitle" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {table.name}
        </Text>
        <View className="min-h-[22px] flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <ProgressText />
          <NextResetBadge table={table} />
        </View>
      </View>
    </View>
  )
}
