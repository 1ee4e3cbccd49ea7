import { createContext, use, useState, type ReactNode } from 'react'
import type { TableRecord } from '@/domain/table'
import { TableActionsSheet } from './TableActionsSheet'

type ShowTableActions = (table: TableRecord) => void

const TableActionsContext = createContext<ShowTableActions | null>(null)

/** Owns the long-press sheet, because the list remounts when it moves into or out of the sidebar. */
export function TableActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const [table, setTable] = useState<TableRecord | null>(null)
  return (
    <TableActionsContext value={setTable}>
      {children}
      {table && <TableActionsSheet table={table} onClose={() => setTable(null)} />}
    </TableActionsContext>
  )
}

export function useShowTableActions(): ShowTableActions {
  const showTableActions = use(TableActionsContext)
  if (!showTableActions) throw new Error('useShowTableActions requires a TableActionsProvider')
  return showTableActions
}
