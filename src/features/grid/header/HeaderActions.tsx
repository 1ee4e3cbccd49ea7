import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Share from 'lucide-react-native/icons/share'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/IconButton'
import { useGrid } from '../state/useGrid'
import { openSheet } from '../state/viewActions'
import type { TableUndo } from './useTableUndo'

interface HeaderActionsProps {
  undo: TableUndo
  isCollapsed: boolean
}

export function HeaderActions({ undo, isCollapsed }: HeaderActionsProps): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('grid.undoLastAction')}
        disabled={!undo.canUndo}
        onPress={undo.undoLastAction}
      />
      {!isCollapsed && (
        <IconButton
          icon={Share}
          label={t('grid.menu.export')}
          onPress={() => openSheet(grid, 'export')}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('grid.menu.open')}
        onPress={() => openSheet(grid, 'menu')}
      />
    </>
  )
}
