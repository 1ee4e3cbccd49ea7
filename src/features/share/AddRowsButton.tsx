import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import type { InputTable } from './listInputTables'

interface AddRowsButtonProps {
  rowCount: number
  table?: InputTable
  hasTables: boolean
  isLoading: boolean
  onPress: () => void
}

/** Its label states what a tap adds or, while it is disabled, why. */
export function AddRowsButton({
  rowCount,
  table,
  hasTables,
  ...props
}: AddRowsButtonProps): ReactNode {
  const { t } = useTranslation()
  if (rowCount === 0) return <Button {...props} disabled label={t('share.nothingToAdd')} />
  if (!hasTables) return <Button {...props} label={t('share.addToNewTable')} />
  if (!table) return <Button {...props} disabled label={t('share.chooseTable')} />

  const count = Math.min(rowCount, table.remainingRowCount)
  if (count === 0) return <Button {...props} disabled label={t('share.chooseAnotherTable')} />
  return <Button {...props} label={t('share.addRows', { count, tableName: table.name })} />
}
