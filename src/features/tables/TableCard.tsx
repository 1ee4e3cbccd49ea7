import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { ProgressRing } from '@/components/ui/ProgressRing'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import type { TableSummary } from '@/db/tableSummaryRepository'
import { useSidebarWidth } from '@/design/layout'
import { truncateText } from '@/domain/text'
import { ScheduleBadge } from '@/features/reset/ScheduleBadge'
import { useScheduleSummary } from '@/features/reset/useScheduleSummary'
import { cn } from '@/lib/cn'

/** In a narrower list, the count moves under the ring. Larger text raises this width. */
const INLINE_COUNT_MIN_WIDTH = 350

/** More than one line holds. The text engine shapes even the characters that it then clips. */
const MAX_PREVIEW_LENGTH = 80

interface TableCardProps {
  summary: TableSummary
  isSelected: boolean
  onPress: () => void
  onLongPress: () => void
}

export function TableCard({
  summary,
  isSelected,
  onPress,
  onLongPress,
}: TableCardProps): ReactNode {
  const { t } = useTranslation()
  const { table, previewItems, checkedCount, totalCount } = summary
  const { width, fontScale } = useWindowDimensions()
  const listWidth = useSidebarWidth() || width
  const isCountStacked = listWidth < INLINE_COUNT_MIN_WIDTH * fontScale
  const hasSchedule = table.schedule.mode !== 'off'
  const scheduleSummary = useScheduleSummary(table.schedule)
  const labelParts = [table.name, t('common.progress', { checkedCount, totalCount })]
  if (hasSchedule) labelParts.push(t('tables.resetsOn', { schedule: scheduleSummary }))

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={[{ name: 'longpress', label: t('tables.actions.open') }]}
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      className={cn(
        'mx-4 mb-2.5 min-h-[74px] flex-row items-center gap-3 rounded-2xl bg-card active:bg-muted',
        isSelected
          ? 'border-2 border-primary px-[13px] py-[11px]'
          : 'border border-border px-3.5 py-3',
      )}
    >
      <TableIcon icon={table.icon} color={table.color} />
      <View className="flex-1 gap-[3px]">
        <Text variant="cardTitle" maxFontSizeMultiplier={1.7} numberOfLines={2}>
          {table.name}
        </Text>
        {hasSchedule && <ScheduleBadge schedule={table.schedule} />}
        {!hasSchedule && previewItems.length > 0 && (
          <Text variant="caption" numberOfLines={1}>
            {truncateText(previewItems.join(', '), MAX_PREVIEW_LENGTH)}
          </Text>
        )}
      </View>
      <View className={cn('items-center', isCountStacked ? 'flex-col-reverse' : 'flex-row gap-3')}>
        <Text
          tone="muted"
          isTabular
          maxFontSizeMultiplier={1.5}
          className={cn('font-medium', isCountStacked ? 'text-sm' : 'text-[15px]')}
        >
          {t('common.fraction', { checkedCount, totalCount })}
        </Text>
        <ProgressRing checkedCount={checkedCount} totalCount={totalCount} color={table.color} />
      </View>
    </Pressable>
  )
}
