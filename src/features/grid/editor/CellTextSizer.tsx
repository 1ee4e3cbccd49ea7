import type { ReactNode } from 'react'
import { Text } from '@/components/ui/Text'
import type { TextColumn } from '@/domain/row'
import { cn } from '@/lib/cn'
import { getCellTextClasses, MAX_CELL_FONT_SCALES } from '../list/columnClasses'
import { useGridState } from '../state/useGrid'

/** An invisible copy of the editor's text, which makes its parent as high as that text. */
export function CellTextSizer({ column }: { column: TextColumn }): ReactNode {
  const text = useGridState((state) => state.editor?.text)
  const hasHandle = useGridState((state) => state.view.isManualOrder)
  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALES[column]}
      className={cn(getCellTextClasses(column, hasHandle), 'opacity-0')}
    >
      {text || ' '}
    </Text>
  )
}
