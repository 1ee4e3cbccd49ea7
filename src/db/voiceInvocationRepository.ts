import type { Transaction } from './database'

/** Records `invocationId`. Returns false if it was already recorded. */
export async function recordVoiceInvocation(
  transaction: Transaction,
  invocationId: string,
): Promise<boolean> {
  const matches = await transaction.queryAll('SELECT id FROM voiceInvocations WHERE id = ?', [
    invocationId,
  ])
  if (matches.length > 0) return false
  await transaction.execute('INSERT INTO voiceInvocations (id) VALUES (?)', [invocationId])
  return true
}
