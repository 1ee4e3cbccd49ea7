import { findRowRecords } from '@/db/rowRepository'
import { saveTable } from '@/db/tableRepository'
import { getCheckedLocalTime, isChecked } from '@/domain/resetState'
import { isLive, updateRowRecord, type RowRecord, type RowValues } from '@/domain/row'
import type { TableRecord } from '@/domain/table'
import type { CommandScope } from '@/features/app/commandContext'
import type { WritableTable } from '@/features/tables/loadTableForWrite'

/** Applies `getChanges` to each of `rowIds`, and saves the rows that it changed. */
export async function writeRows(
  { transaction, now }: CommandScope,
  table: TableRecord,
  rowIds: readonly string[],
  getChanges: (row: RowRecord) => Partial<RowValues>,
): Promise<void> {
  const rows = await findRowRecords(transaction, table.id, rowIds)
  const changedRows = rows
    .map((row) => updateRowRecord(row, getChanges(row), now.timestamp))
    .filter((row, index) => row !== rows[index])
  if (changedRows.length > 0) await saveTable(transaction, table, changedRows)
}

/** Sets the live rows among `rowIds` to `checked`. A row already in that state keeps its time. */
export function writeChecks(
  scope: CommandScope,
  { table, resetState }: WritableTable,
  rowIds: readonly string[],
  checked: boolean,
): Promise<void> {
  const checkedLocalTime = getCheckedLocalTime(checked, resetState)
  return writeRows(scope, table, rowIds, (row) =>
    isLive(row) && isChecked(row.checkedLocalTime, resetState) !== checked
      ? { checkedLocalTime }
      : {},
  )
}
