import type { ReactNode } from 'react'
import { Text } from '@/components/ui/Text'
import type { TextColumn } from '@/domain/row'
import { cn } from '@/lib/cn'
import { CELL_TEXT_CLASSES } from '../list/columnClasses'
import { useGridState } from '../state/useGrid'

/** An invisible copy of the editor's text, which makes its parent as high as that text. */
export function CellTextSizer({ column }: { column: TextColumn }): ReactNode {
  const text = useGridState((state) => state.editor?.text)
  return (
    <Text aria-hidden className={cn(CELL_TEXT_CLASSES[column], 'opacity-0')}>
      {text || ' '}
    </Text>
  )
}
