import { openDatabaseAsync } from 'expo-sqlite'
import type { SqlConnection } from '@/db/database'

export function openConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('retick.db')
}
