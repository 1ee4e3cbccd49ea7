import { getResetState, toRow } from '@/domain/resetState'
import { isLive, type RowRecord } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import type { CommandContext } from '@/features/app/commandContext'
import { loadTableContent, type TableContent } from '@/features/tables/tableQueries'

/** Replaces changed rows at their index and appends new ones. The view sorts them. */
function patchContent(
  content: TableContent,
  table: TableRecord,
  records: RowRecord[],
): TableContent {
  const { resetState } = content
  const remainingRecords = new Map(records.map((record) => [record.id, record]))
  const rows = []
  for (const row of content.rows) {
    const record = remainingRecords.get(row.id)
    if (!record) rows.push(row)
    else if (isLive(record)) rows.push(toRow(record, resetState))
    if (record) remainingRecords.delete(row.id)
  }
  const addedRows = [...remainingRecords.values()]
    .filter(isLive)
    .map((record) => toRow(record, resetState))
  return { table, resetState, rows: rows.concat(addedRows) }
}

interface ContentListener {
  /** Receives null if the table does not exist or is deleted. */
  onContent: (content: TableContent | null) => void
  onError: (error: unknown) => void
}

/**
 * Reports a table's stored content now and after each change. It reads the rows again only when a
 * reset changes which checks count. Returns the unsubscribe function.
 */
export function watchTableContent(
  context: CommandContext,
  tableId: string,
  { onContent, onError }: ContentListener,
): () => void {
  let content: TableContent | null = null
  let isSubscribed = true

  function setContent(nextContent: TableContent | null): void {
    content = nextContent
    if (isSubscribed) onContent(content)
  }

  function reloadContent(): void {
    loadTableContent(context, tableId).then(setContent, onError)
  }

  function hasCutoffChanged(table: TableRecord): boolean {
    return (
      getResetState(table, context.clock.getTime().localTime).cutoff !== content?.resetState.cutoff
    )
  }

  const unsubscribeFromDatabase = context.database.subscribe((changes) => {
    for (const change of changes) {
      if (change.type !== 'table' || change.table.id !== tableId) continue
      if (!isLive(change.table)) setContent(null)
      else if (!content || hasCutoffChanged(change.table)) reloadContent()
      else setContent(patchContent(content, change.table, change.rows))
    }
  })
  const unsubscribeFromClock = context.clock.subscribe(() => {
    if (content && hasCutoffChanged(content.table)) reloadContent()
  })
  reloadContent()

  return () => {
    isSubscribed = false
    unsubscribeFromDatabase()
    unsubscribeFromClock()
  }
}
