import type { PaletteColor } from '@/domain/palette'
import type { Row, RowContent, TextColumn } from '@/domain/row'
import type { Progress, TableRecord } from '@/domain/table'
import type { TableChanges } from '@/features/tables/tableCommands'
import type { TableContent } from '@/features/tables/tableQueries'

/** A change that the screen shows while its write is in progress. Applying it twice is harmless. */
export interface PendingEdit {
  tableChanges?: TableChanges
  addedRow?: Row
  rowChanges?: [rowId: string, changes: Partial<Row>][]
  removedRowId?: string
}

export interface EditorState {
  /** The row as it was when editing started. It stays visible even if it is not stored. */
  row: Row
  isDraftRow: boolean
  column: TextColumn
  text: string
  /** The text that needs no write. */
  committedText: string
}

export interface GridInput {
  storedContent: TableContent
  pendingEdits: PendingEdit[]
  editor: EditorState | null
  /** These rows animate their check, and stay visible while checked rows are hidden. */
  recentlyCheckedRowIds: string[]
  /** The row that a search result opened. */
  markedRowId: string | null
}

export interface CategorySummary {
  color: PaletteColor
  /** Excludes checked rows while they are hidden. */
  rowCount: number
}

/** What the screen shows, derived from `GridInput`. */
export interface GridView extends Progress {
  table: TableRecord
  rowsById: ReadonlyMap<string, Row>
  sortedRows: readonly Row[]
  isManualOrder: boolean
  visibleRowIds: readonly string[]
  /** How many rows pass the filter but are hidden because they are checked. */
  hiddenRowCount: number
  categories: ReadonlyMap<string, CategorySummary>
  /** The table's filter, or null if its category has no rows. */
  filterCategory: string | null
}

/** A row's vertical extent within the list's content. */
export interface RowFrame {
  rowId: string
  top: number
  height: number
}

export interface DragState {
  frame: RowFrame
  touchDownY: number
  /** The distance from the row's top edge to the pointer. */
  pointerOffset: number
  targetRowId: string
  /** The rows that move by `shiftDistance` to open a gap at the target. */
  shiftedRowIds: readonly string[]
  shiftDistance: number
}

export interface GridState extends GridInput {
  view: GridView
  editorFrame: RowFrame | null
  swipeFrame: RowFrame | null
  drag: DragState | null
  viewportHeight: number
  sheet: 'menu' | 'export' | 'renameColumns' | null
  pendingPaste: { rows: RowContent[]; afterRowId?: string } | null
}
