import fs from 'node:fs'
import { requireOptionalNativeModule } from 'expo'
import * as AppIntents from 'expo-app-intents'
import { MAX_CELL_LENGTHS } from '@/domain/limits'
import { nativeVoiceAssistant } from './nativeVoiceAssistant'

jest.mock('expo', () => {
  const setupModule = { setPendingTableIds: jest.fn() }
  return { requireOptionalNativeModule: () => setupModule }
})
jest.mock('expo-app-intents', () => ({
  getPendingInvocationsAsync: jest.fn(),
  setEntityCatalogAsync: jest.fn(),
}))

const PARAMS = { tableId: 't1', tableName: 'Groceries', text: 'Milk' }

function setQueuedParams(queuedParams: Record<string, unknown>[]) {
  const invocations = queuedParams.map((params, index) => ({
    id: `i${index}`,
    name: 'addRow',
    params,
    createdAt: index,
  }))
  jest.mocked(AppIntents.getPendingInvocationsAsync).mockResolvedValue(invocations)
}

test('publishes a table with the string metadata that Swift reads', async () => {
  setQueuedParams([])

  await nativeVoiceAssistant.publishTables([
    { id: 't1', name: 'Groceries', subtitle: '1,988 rows', remainingRowCount: 12, isDefault: true },
  ])

  expect(AppIntents.setEntityCatalogAsync).toHaveBeenLastCalledWith('table', [
    {
      id: 't1',
      title: 'Groceries',
      subtitle: '1,988 rows',
      metadata: { remainingRowCount: '12', isDefault: 'true' },
    },
  ])
})

test('publishing tells Swift which requests are still queued', async () => {
  setQueuedParams([PARAMS, PARAMS])

  await nativeVoiceAssistant.publishTables([])

  const setupModule = requireOptionalNativeModule('AppIntentsSetup')
  expect(setupModule.setPendingTableIds).toHaveBeenLastCalledWith(['t1', 't1'])
})

test('a malformed invocation does not block the next one', async () => {
  setQueuedParams([{ text: 7 }, PARAMS])

  expect(await nativeVoiceAssistant.getPendingRequests()).toEqual([
    { id: 'i1', tableId: 't1', tableName: 'Groceries', text: 'Milk' },
  ])
})

test('the Swift intent refuses text at the length that the app would shorten', () => {
  const source = fs.readFileSync('app-intents/AddRowIntent.swift', 'utf8')

  expect(source).toContain(`maxItemLength = ${MAX_CELL_LENGTHS.item}\n`)
})
