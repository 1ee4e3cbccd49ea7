import { readSettings } from '@/db/settingsRepository'
import { listTableSummaries } from '@/db/tableSummaryRepository'
import { getDefaultTable } from '@/domain/defaultTable'
import { MAX_ROW_COUNT } from '@/domain/limits'
import type { TableRecord } from '@/domain/table'
import type { CommandContext } from '@/features/app/commandContext'

/** A table as a destination for shared or spoken text. */
export interface InputTable extends TableRecord {
  rowCount: number
  remainingRowCount: number
  isDefault: boolean
}

export async function listInputTables({ database, clock }: CommandContext): Promise<InputTable[]> {
  const summaries = await listTableSummaries(database, clock.getTime().localTime)
  const { defaultInputTableId } = await readSettings(database)
  const defaultTable = getDefaultTable(
    summaries.map((summary) => summary.table),
    defaultInputTableId,
  )
  return summaries.map(({ table, totalCount }) => ({
    ...table,
    rowCount: totalCount,
    // A merge can take a table past the limit.
    remainingRowCount: Math.max(0, MAX_ROW_COUNT - totalCount),
    isDefault: table === defaultTable,
  }))
}
