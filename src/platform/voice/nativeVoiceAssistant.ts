import { requireOptionalNativeModule } from 'expo'
import * as AppIntents from 'expo-app-intents'
import * as z from 'zod/mini'
import type { VoiceAssistant, VoiceRequest, VoiceTable } from './VoiceAssistant'

/** app-intents/AppIntentsSetup.swift */
interface SetupModule {
  setPendingTableIds(tableIds: string[]): Promise<void>
}

const setupModule = requireOptionalNativeModule<SetupModule>('AppIntentsSetup')

/** The parameters that app-intents/AddRowIntent.swift dispatches. */
const paramsSchema = z.object({ tableId: z.string(), tableName: z.string(), text: z.string() })

function toEntity(table: VoiceTable): AppIntents.AppIntentEntity {
  return {
    id: table.id,
    title: table.name,
    subtitle: table.subtitle,
    metadata: {
      remainingRowCount: String(table.remainingRowCount),
      isDefault: String(table.isDefault),
    },
  }
}

async function getPendingRequests(): Promise<VoiceRequest[]> {
  const invocations = await AppIntents.getPendingInvocationsAsync()
  return invocations.flatMap(({ id, params }) => {
    const result = paramsSchema.safeParse(params)
    return result.success ? [{ id, ...result.data }] : []
  })
}

/**
 * Siri, through App Intents. On Android every call is a no-op and the queue is empty, because its
 * assistant opens the `add-row` link.
 */
export const nativeVoiceAssistant: VoiceAssistant = {
  async publishTables(tables) {
    await AppIntents.setEntityCatalogAsync('table', tables.map(toEntity))
    const pendingRequests = await getPendingRequests()
    await setupModule?.setPendingTableIds(pendingRequests.map((request) => request.tableId))
  },

  getPendingRequests,

  removeRequest: AppIntents.removePendingInvocationAsync,

  subscribe(listener) {
    const subscription = AppIntents.addAppIntentListener(listener)
    return () => subscription.remove()
  },
}
