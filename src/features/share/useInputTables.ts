import { useLiveQuery } from '@/features/app/useLiveQuery'
import { listInputTables, type InputTable } from './listInputTables'

/** Returns undefined while the tables load. */
export function useInputTables(): InputTable[] | undefined {
  return useLiveQuery(listInputTables, { changeTypes: ['table', 'settings'] })
}
