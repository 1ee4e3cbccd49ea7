import { countRows } from '@/db/rowRepository'
import { listLiveTables } from '@/db/tableRepository'
import { recordVoiceInvocation } from '@/db/voiceInvocationRepository'
import { MAX_ROW_COUNT } from '@/domain/limits'
import { runCommand, type CommandContext, type CommandScope } from '@/features/app/commandContext'
import { insertRows } from '@/features/grid/insertRows'
import { listInputTables } from '@/features/share/listInputTables'
import { insertTable } from '@/features/tables/tableCommands'
import { mergeWidgetTaps } from '@/features/widgets/mergeWidgetTaps'
import type { WidgetContext } from '@/features/widgets/widgetContext'
import { i18n } from '@/i18n'
import type { VoiceAssistant, VoiceRequest } from '@/platform/voice/VoiceAssistant'
import { parseSpokenText } from './parseSpokenText'

type VoiceContext = WidgetContext & { voiceAssistant: VoiceAssistant }

/**
 * The assistant has replied "Added", so the row is stored even if its table has since been deleted
 * or filled: in another table with the same name, which is created if necessary.
 */
async function findOrCreateTable(scope: CommandScope, request: VoiceRequest): Promise<string> {
  const tables = await listLiveTables(scope.transaction)
  const candidates = [
    ...tables.filter((table) => table.id === request.tableId),
    ...tables.filter((table) => table.name === request.tableName),
  ]
  for (const table of candidates) {
    if ((await countRows(scope.transaction, table.id)) < MAX_ROW_COUNT) return table.id
  }
  return insertTable(scope, { name: request.tableName })
}

/** Returns the id of the table that received the row, or null if the request was already stored. */
function storeVoiceRequest(context: CommandContext, request: VoiceRequest): Promise<string | null> {
  return runCommand(context, async (scope) => {
    const isFirstDelivery = await recordVoiceInvocation(scope.transaction, request.id)
    if (!isFirstDelivery) return null
    const tableId = await findOrCreateTable(scope, request)
    await insertRows(scope, { tableId, rows: parseSpokenText(request.text) })
    return tableId
  })
}

/**
 * Stores the queued requests in order. Each leaves the queue only after its commit. Returns the
 * requests whose rows went to a different table.
 */
export async function storePendingVoiceRequests(context: VoiceContext): Promise<VoiceRequest[]> {
  const requests = await context.voiceAssistant.getPendingRequests()
  // Adding a row records a due reset, whose History entry must include the widgets' checks.
  if (requests.length > 0) await mergeWidgetTaps(context)

  const redirectedRequests: VoiceRequest[] = []
  for (const request of requests) {
    const tableId = await storeVoiceRequest(context, request)
    await context.voiceAssistant.removeRequest(request.id)
    if (tableId !== null && tableId !== request.tableId) redirectedRequests.push(request)
  }
  return redirectedRequests
}

export async function publishVoiceTables(context: VoiceContext): Promise<void> {
  const tables = await listInputTables(context)
  await context.voiceAssistant.publishTables(
    tables.map((table) => ({
      ...table,
      subtitle: i18n.t('common.rowCount', { count: table.rowCount }),
    })),
  )
}
