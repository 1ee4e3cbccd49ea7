import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/Notice'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { RowContent } from '@/domain/row'
import { isRowTooLong } from '@/domain/text'

interface LimitNoticesProps {
  rows: readonly RowContent[]
  remainingRowCount: number
}

/** Says, before the user confirms, which of `rows` will be left out or shortened. */
export function LimitNotices({ rows, remainingRowCount }: LimitNoticesProps): ReactNode {
  const { t } = useTranslation()
  const shortenedCount = useMemo(
    () => rows.slice(0, remainingRowCount).filter(isRowTooLong).length,
    [rows, remainingRowCount],
  )
  const limitMessage =
    remainingRowCount === 0
      ? t('share.tableFull', { maxRowCount: MAX_ROW_COUNT })
      : t('share.partialFit', { count: remainingRowCount, totalCount: rows.length })

  return (
    <>
      {rows.length > remainingRowCount && (
        <Notice variant="warning" title={t('common.rowLimitReached')} message={limitMessage} />
      )}
      {shortenedCount > 0 && (
        <Notice variant="warning" message={t('share.shortened', { count: shortenedCount })} />
      )}
    </>
  )
}
