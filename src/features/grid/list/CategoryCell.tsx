import { memo, type ReactNode } from 'react'
import { CategoryTag } from '@/components/ui/CategoryTag'
import type { PaletteColor } from '@/domain/palette'
import { TextCell } from './TextCell'

interface CategoryCellProps {
  rowId: string
  category: string
  color: PaletteColor
  isEdited: boolean
  'aria-label': string
}

/** Memoized, because a check changes the row's other two cells but not this one. */
export const CategoryCell = memo(function CategoryCell({
  category,
  color,
  ...props
}: CategoryCellProps): ReactNode {
  return (
    <TextCell {...props} column="category" className="px-1.5">
      {category !== '' && (
        <CategoryTag isMultiline label={category} color={color} className="mb-[11px] mt-3" />
      )}
    </TextCell>
  )
})
