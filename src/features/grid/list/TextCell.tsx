import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import type { TextColumn } from '@/domain/row'
import { cn } from '@/lib/cn'
import { CellTextSizer } from '../editor/CellTextSizer'
import { editCell } from '../editor/editorActions'
import { useGrid } from '../state/useGrid'
import { COLUMN_CLASSES } from './columnClasses'

interface TextCellProps extends PressableProps {
  rowId: string
  column: TextColumn
  isEdited: boolean
  children: ReactNode
}

/** A cell that opens the editor. While it is edited, it only reserves the editor's height. */
export function TextCell({
  rowId,
  column,
  isEdited,
  className,
  children,
  ...props
}: TextCellProps): ReactNode {
  const grid = useGrid()
  return (
    <Pressable
      {...props}
      role="button"
      onPress={() => editCell(grid, rowId, column)}
      className={cn(
        COLUMN_CLASSES[column],
        'justify-start active:bg-muted',
        !isEdited && className,
      )}
    >
      {isEdited ? <CellTextSizer column={column} /> : children}
    </Pressable>
  )
}
