import { useIsFocused } from 'expo-router'
import { listLiveTables } from '@/db/tableRepository'
import { getDefaultTable } from '@/domain/defaultTable'
import type { TableRecord } from '@/domain/table'
import type { Services } from '@/features/app/services'
import { useLiveQuery } from '@/features/app/useLiveQuery'
import { useSettings } from '@/features/app/useSettings'

interface DefaultTableChoice {
  tables: TableRecord[]
  defaultTable: TableRecord | null
}

function queryTables({ database }: Services): Promise<TableRecord[]> {
  return listLiveTables(database)
}

/** Returns undefined until the tables have loaded. */
export function useDefaultTable(): DefaultTableChoice | undefined {
  const { defaultInputTableId } = useSettings()
  const tables = useLiveQuery(queryTables, { changeTypes: ['table'], isEnabled: useIsFocused() })
  return tables && { tables, defaultTable: getDefaultTable(tables, defaultInputTableId) }
}
