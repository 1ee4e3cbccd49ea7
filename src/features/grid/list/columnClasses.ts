/** The column geometry that the header, the rows and the cell editor share. */
export const COLUMN_CLASSES = {
  checked: 'w-[52px] items-center justify-center',
  category: 'w-[29%] max-w-[200px] justify-center border-x border-border',
  item: 'flex-1 justify-center',
} as const

/** The type and insets of a cell's text. They are the same while it is edited, so nothing moves. */
export const CELL_TEXT_CLASSES = {
  category: 'px-3.5 py-[13px] font-medium text-sm',
  item: 'py-[11px] pl-3 pr-10 font-normal text-base',
} as const

export const HANDLE_WIDTH = 44
