import { MAX_CATEGORY_FONT_SCALE } from '@/components/ui/CategoryTag'
import { MAX_FONT_SCALE } from '@/components/ui/Text'
import type { TextColumn } from '@/domain/row'

/** The column geometry that the header, the rows and the cell editor share. */
export const COLUMN_CLASSES = {
  checked: 'w-[52px] items-center justify-center',
  category: 'w-[29%] min-w-[102px] max-w-[200px] justify-center border-x border-border',
  item: 'flex-1 justify-center',
} as const

export const HANDLE_WIDTH = 44

export const MAX_CELL_FONT_SCALES = { category: MAX_CATEGORY_FONT_SCALE, item: MAX_FONT_SCALE }

/** The type and insets of a cell's text. They are the same while it is edited, so nothing moves. */
export function getCellTextClasses(column: TextColumn, hasHandle: boolean): string {
  if (column === 'category') return 'px-3.5 pb-3.5 pt-[15px] font-medium text-sm'
  return `pb-3 pt-[13px] pl-3 font-normal text-base ${hasHandle ? 'pr-9' : 'pr-3'}`
}
