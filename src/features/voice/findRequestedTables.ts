import { findTablesByName } from '@/domain/findTablesByName'

/** Returns the tables that a request can mean. A blank `spokenName` means the default table. */
export function findRequestedTables<Table extends { name: string; isDefault: boolean }>(
  tables: readonly Table[],
  spokenName: string,
): Table[] {
  if (spokenName.trim() === '') return tables.filter((table) => table.isDefault)
  return findTablesByName(tables, spokenName)
}
