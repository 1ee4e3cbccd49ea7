import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'
import { useSnackbarStore } from '@/components/ui/snackbarStore'
import { useTheme } from '@/design/ThemeProvider'
import { cn } from '@/lib/cn'
import { COLUMN_CLASSES, getCellTextClasses, MAX_CELL_FONT_SCALES } from '../list/columnClasses'
import { scrollFrameIntoView, type ListRef } from '../list/listGeometry'
import { RowOverlay } from '../list/RowOverlay'
import type { EditorState, RowFrame } from '../state/gridState'
import { useGrid, useGridState } from '../state/useGrid'
import { stopEditing } from './editorActions'
import { useCellInput } from './useCellInput'

const SNACKBAR_CLEARANCE = 72

interface CellEditorProps {
  editor: EditorState
  frame: RowFrame
  listRef: ListRef
}

/**
 * The grid's only text input, drawn over the edited cell. It moves from cell to cell without
 * losing focus, so the keyboard stays up and recycling a row cannot touch its text.
 */
export function CellEditor({ editor, frame, listRef }: CellEditorProps): ReactNode {
  const { column, text } = editor
  const grid = useGrid()
  const { colors } = useTheme()
  const inputProps = useCellInput(editor)
  const { viewportHeight, hasHandle, label } = useGridState((state) => ({
    viewportHeight: state.viewportHeight,
    hasHandle: state.view.isManualOrder,
    label: state.view.table[`${column}Label`],
  }))

  const coveredHeight = useSnackbarStore((state) => (state.content ? SNACKBAR_CLEARANCE : 0))
  const visibleHeight = viewportHeight - coveredHeight

  // `frame.top` is no dependency: it changes while the user scrolls away and rows get measured.
  const scrollToCell = useEffectEvent(() => scrollFrameIntoView(listRef, frame, visibleHeight))
  useEffect(() => scrollToCell(), [frame.rowId, frame.height, visibleHeight, text])

  return (
    <RowOverlay frame={frame}>
      <View className={cn(COLUMN_CLASSES.checked, 'pointer-events-none')} />
      {column === 'item' && <View className={cn(COLUMN_CLASSES.category, 'pointer-events-none')} />}
      <View className={cn(COLUMN_CLASSES[column], 'bg-card')}>
        <TextInput
          {...inputProps}
          autoFocus
          multiline
          disableFullscreenUI
          aria-label={label}
          returnKeyType="next"
          scrollEnabled={false}
          textAlignVertical="top"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALES[column]}
          cursorColor={colors.primary}
          onBlur={() => stopEditing(grid)}
          className={cn(getCellTextClasses(column, hasHandle), 'absolute inset-0 text-foreground')}
        />
        <View className="pointer-events-none absolute inset-0 rounded-md border-2 border-primary" />
      </View>
    </RowOverlay>
  )
}
