import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { editDraftRow } from '../editor/editorActions'
import { pasteFromClipboard } from '../editor/inputActions'
import { useGrid, useGridState } from '../state/useGrid'
import { GridList } from './GridList'

export function GridBody(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const isEmpty = useGridState(({ view, editor }) => view.totalCount === 0 && !editor)
  if (!isEmpty) return <GridList />

  return (
    <EmptyState
      illustration="tables"
      title={t('grid.empty.title')}
      message={t('grid.empty.message')}
    >
      <Button icon={Plus} label={t('grid.addRow')} onPress={() => editDraftRow(grid)} />
      <Button
        icon={ClipboardPaste}
        variant="outline"
        label={t('grid.empty.paste')}
        onPress={() => pasteFromClipboard(grid)}
      />
    </EmptyState>
  )
}
