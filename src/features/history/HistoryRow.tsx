import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { ListRow, type ListPosition } from '@/components/ui/ListRow'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { getTimeOfDay } from '@/domain/localTime'
import type { DateFormatter } from '@/lib/dateFormatter'
import { describeEntry } from './describeEntry'
import type { HistoryItem } from './historyQueries'

function RestoredLabel(): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-1 pr-1">
      <Icon icon={Check} tone="muted" size={16} />
      <Text variant="caption" className="shrink">
        {t('history.restored')}
      </Text>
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
  return (
    <ListRow
      position={position}
      leading={<TableIcon icon={icon} color={color} size={38} />}
      title={title}
      subtitle={t('history.subtitle', { name, time })}
      action={
        item.restoredAt === null ? (
          <Button
            variant="tinted"
            size="small"
            label={t('history.restore')}
            aria-label={t('history.restoreLabel', { title, name })}
            onPress={() => onRestore(item)}
          />
        ) : (
          <RestoredLabel />
        )
      }
    />
  )
}
