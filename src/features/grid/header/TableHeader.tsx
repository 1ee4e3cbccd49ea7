import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BackHeader } from '@/components/ui/BackHeader'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useIsWideLayout } from '@/design/layout'
import { useGridState } from '../state/useGrid'
import { CollapsedTitle } from './CollapsedTitle'
import { HeaderActions } from './HeaderActions'
import { TableTitle } from './TableTitle'
import { useProgress } from './useProgress'
import type { TableUndo } from './useTableUndo'

function TableProgressBar(): ReactNode {
  const { t } = useTranslation()
  const color = useGridState((state) => state.view.table.color)
  const { checkedCount, totalCount } = useProgress()
  const label = t('common.progress', { checkedCount, totalCount })
  return <ProgressBar value={checkedCount} maxValue={totalCount} label={label} color={color} />
}

export function TableHeader({ undo }: { undo: TableUndo }): ReactNode {
  const isWideLayout = useIsWideLayout()
  const isCollapsed = useGridState((state) => state.editor !== null) && !isWideLayout
  const actions = <HeaderActions undo={undo} isCollapsed={isCollapsed} />

  return (
    <View className={isWideLayout ? 'pt-3' : 'pt-0'}>
      {!isWideLayout && (
        <BackHeader leading={isCollapsed && <CollapsedTitle />} actions={actions} />
      )}
      {!isCollapsed && (
        <View className="gap-3 px-4 pb-2">
          <View className="flex-row items-center">
            <TableTitle />
            {isWideLayout && actions}
          </View>
          <TableProgressBar />
        </View>
      )}
    </View>
  )
}
