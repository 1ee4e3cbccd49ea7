import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TableIcon } from '@/components/ui/TableIcon'
import { Text } from '@/components/ui/Text'
import { useGridState } from '../state/useGrid'
import { useProgress } from './useProgress'

/** The title as the navigation bar shows it while the keyboard is up. */
export function CollapsedTitle(): ReactNode {
  const { t } = useTranslation()
  const { icon, color, name } = useGridState((state) => state.view.table)
  const { checkedCount, totalCount } = useProgress()
  return (
    <>
      <TableIcon icon={icon} color={color} size={28} />
      <Text role="heading" variant="cardTitle" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Text variant="caption" isTabular>
        {t('common.fraction', { checkedCount, totalCount })}
      </Text>
    </>
  )
}
