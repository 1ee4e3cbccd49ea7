import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/ListRow'
import { SectionLabel } from '@/components/ui/Section'
import { TableIcon } from '@/components/ui/TableIcon'
import type { RestoreListItem } from './restoreListItems'

interface RestoreRowProps {
  item: RestoreListItem
  isSelected: boolean
  onToggle: () => void
}

export function RestoreRow({ item, isSelected, onToggle }: RestoreRowProps): ReactNode {
  const { t } = useTranslation()
  const { section, details, subtitle, position } = item
  return (
    <>
      {(position === 'first' || position === 'only') && (
        <SectionLabel title={t(`backup.restore.sections.${section}`)} className="pt-5" />
      )}
      <ListRow
        title={details.name}
        subtitle={subtitle}
        position={position}
        leading={<TableIcon icon={details.icon} color={details.color} size={40} />}
        {...(section === 'different' && { role: 'checkbox', isSelected, onPress: onToggle })}
      />
    </>
  )
}
