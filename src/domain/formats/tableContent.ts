import type { Timestamp } from '../localTime'
import type { Row, RowContent } from '../row'
import type { TableDetails, TableRecord } from '../table'

/** The rows of a file, and whichever table details its format holds. */
export interface FileContent extends Partial<TableDetails> {
  rows: RowContent[]
}

/** A table with all of its live rows, in its sort order. */
export interface ExportSource {
  table: TableRecord
  rows: (Row & { updatedAt: Timestamp })[]
}
