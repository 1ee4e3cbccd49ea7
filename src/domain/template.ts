import type { RowContent, TextColumn } from './row'
import type { TableDetails } from './table'

export interface Template extends TableDetails {
  id: string
  builtIn: boolean
  rows: Pick<RowContent, TextColumn>[]
}
