import { saveSettings } from '@/db/settingsRepository'
import type { Settings } from '@/domain/settings'
import type { CommandContext } from './commandContext'

export function updateSettings(
  { database }: CommandContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction((transaction) => saveSettings(transaction, changes))
}
