import { isCellTooLong } from '@/domain/text'
import { findRequestedTables } from '@/features/voice/findRequestedTables'
import { publishVoiceTables } from '@/features/voice/voiceCommands'
import type { DevServices } from '../createDevServices'

/** Does what app-intents/AddRowIntent.swift does on a phone, and returns Siri's reply. */
export async function simulateSiriRequest(
  services: DevServices,
  { tableName, text }: { tableName: string; text: string },
): Promise<string> {
  const { voiceAssistant, generateId } = services
  if (text.trim() === '') return 'Nothing to add'
  if (isCellTooLong('item', text)) return 'That is too long for one row'

  // On a phone, opening Siri makes the app inactive, which publishes its tables.
  await publishVoiceTables(services)
  const matches = findRequestedTables(voiceAssistant.publishedTables, tableName)
  const [table] = matches
  if (!table) return 'Table not found'
  if (matches.length > 1) return `Which table? ${matches.map(({ name }) => name).join(' or ')}`
  if (table.remainingRowCount === 0) return 'Row limit reached'

  voiceAssistant.queueRequest({ id: generateId(), tableId: table.id, tableName: table.name, text })
  return 'Added'
}
