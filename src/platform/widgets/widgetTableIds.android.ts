/** The table that each Android widget instance shows, keyed by the launcher's widget id. */
import Storage from 'expo-sqlite/kv-store'

function getStorageKey(widgetId: number): string {
  return `widgetTableId.${widgetId}`
}

export function readWidgetTableId(widgetId: number): Promise<string | null> {
  return Storage.getItemAsync(getStorageKey(widgetId))
}

export function saveWidgetTableId(widgetId: number, tableId: string): Promise<void> {
  return Storage.setItemAsync(getStorageKey(widgetId), tableId)
}

export async function removeWidgetTableId(widgetId: number): Promise<void> {
  await Storage.removeItemAsync(getStorageKey(widgetId))
}
