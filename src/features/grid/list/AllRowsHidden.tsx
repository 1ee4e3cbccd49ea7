import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { uncheckRows } from '../state/rowActions'
import { useGrid, useGridState } from '../state/useGrid'
import { changeView } from '../state/viewActions'

export function AllRowsHidden(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const hasUncheckedRows = useGridState(({ view }) => view.checkedCount < view.totalCount)
  const action = hasUncheckedRows
    ? {
        label: t('grid.allHidden.showAll'),
        onPress: () => changeView(grid, { filterCategory: null }),
      }
    : { label: t('grid.menu.clearChecks'), onPress: () => uncheckRows(grid) }

  return (
    <EmptyState
      illustration="done"
      title={t('grid.allHidden.title')}
      message={t('grid.allHidden.message')}
    >
      <Button variant="outline" {...action} />
    </EmptyState>
  )
}
