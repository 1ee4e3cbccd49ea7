import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { getListCellClasses, type ListPosition } from '@/components/ui/ListRow'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { getTimeOfDay } from '@/domain/localTime'
import { cn } from '@/lib/cn'
import type { DateFormatter } from '@/lib/dateFormatter'
import { describeEntry } from './describeEntry'
import type { HistoryItem } from './historyQueries'

/** Grows with the text size. The button moves below a description that would be narrower. */
const MIN_DESCRIPTION_WIDTH = 130

function RestoredLabel(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="min-h-11 flex-row items-center gap-1 pr-1">
      <Icon icon={Check} tone="muted" size={16} />
      <Text variant="caption" className="shrink">
        {t('history.restored')}
      </Text>
    </View>
  )
}

/** The separator lies in the gap before the time, so it is clipped when the time wraps. */
function NameAndTime({ name, time }: { name: string; time: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3.5 overflow-hidden">
      <Text variant="caption" numberOfLines={1} className="max-w-full">
        {name}
      </Text>
      <View>
        <Text variant="caption" className="absolute -left-3.5 w-3.5 text-center">
          ·
        </Text>
        <Text variant="caption">{time}</Text>
      </View>
    </View>
  )
}

interface HistoryRowProps {
  item: HistoryItem
  position: ListPosition
  formatter: DateFormatter
  onRestore: (item: HistoryItem) => void
}

export function HistoryRow({ item, position, formatter, onRestore }: HistoryRowProps): ReactNode {
  const { t } = useTranslation()
  const { name, icon, color } = item.table
  const title = describeEntry(item)
  const time = formatter.formatTime(getTimeOfDay(item.localTime))
  const { fontScale } = useWindowDimensions()
  return (
    <View
      className={cn(
        'flex-row flex-wrap items-center justify-end gap-x-2 px-3.5 py-1.5',
        getListCellClasses({ position }),
      )}
    >
      <View
        accessible
        role="group"
        aria-label={[title, name, time].join(', ')}
        className="shrink grow flex-row items-center gap-3 py-1"
        style={{ flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }}
      >
        <TableIcon icon={icon} color={color} size={38} />
        <View className="flex-1">
          <Text numberOfLines={2}>{title}</Text>
          <NameAndTime name={name} time={time} />
        </View>
      </View>
      {item.restoredAt === null ? (
        <Button
          variant="tinted"
          size="small"
          label={t('history.restore')}
          aria-label={t('history.restoreLabel', { title, name })}
          onPress={() => onRestore(item)}
        />
      ) : (
        <RestoredLabel />
      )}
    </View>
  )
}
