import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'
import type { Queryable, Transaction } from './database'
import { upsertRecords } from './upsertRecords'

export async function readSettings(database: Queryable): Promise<Settings> {
  const entries = await database.queryAll<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  )
  const storedSettings = Object.fromEntries(
    entries.map(({ key, value }) => [key, JSON.parse(value)]),
  )
  return { ...DEFAULT_SETTINGS, ...storedSettings }
}

export async function saveSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const entries = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }))
  await upsertRecords(transaction, 'settings', ['key', 'value'], entries)
  transaction.publishChange({ type: 'settings' })
}
