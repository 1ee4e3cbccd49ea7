import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { useSnackbarOffset } from '@/components/ui/useSnackbarOffset'
import { useGrid, useGridState } from '../state/useGrid'
import { moveEditor, removeEditedRow, stopEditing, switchColumn } from './editorActions'
import { EditorSuggestions } from './EditorSuggestions'
import { pasteFromClipboard } from './inputActions'

export function EditorToolbar(): ReactNode {
  const { t } = useTranslation()
  const grid = useGrid()
  const isFirstRow = useGridState(({ editor, view }) => editor?.row.id === view.visibleRowIds[0])
  const [height, setHeight] = useState(0)
  useSnackbarOffset(height)

  return (
    <View
      className="border-t border-border pt-1"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <EditorSuggestions />
      <View role="toolbar" className="flex-row items-center gap-0.5 pl-1.5 pr-4">
        <IconButton
          icon={ArrowLeftRight}
          label={t('grid.toolbar.switchColumn')}
          onPress={() => switchColumn(grid)}
        />
        <IconButton
          icon={ChevronUp}
          label={t('grid.toolbar.previousRow')}
          disabled={isFirstRow}
          onPress={() => moveEditor(grid, -1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('grid.toolbar.nextRow')}
          onPress={() => moveEditor(grid, 1)}
        />
        <IconButton
          icon={ClipboardPaste}
          label={t('grid.toolbar.paste')}
          onPress={() => pasteFromClipboard(grid)}
        />
        <IconButton
          icon={Trash2}
          label={t('grid.toolbar.deleteRow')}
          onPress={() => removeEditedRow(grid)}
        />
        <Button
          variant="text"
          label={t('common.done')}
          className="ml-auto shrink"
          onPress={() => stopEditing(grid)}
        />
      </View>
    </View>
  )
}
