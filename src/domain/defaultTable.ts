/**
 * Returns the table that receives shared and spoken text when none is named: the one chosen in
 * Settings, or the first of `tables` when none is chosen or the chosen one was deleted.
 */
export function getDefaultTable<Table extends { id: string }>(
  tables: readonly Table[],
  defaultInputTableId: string | null,
): Table | null {
  return tables.find((table) => table.id === defaultInputTableId) ?? tables[0] ?? null
}
