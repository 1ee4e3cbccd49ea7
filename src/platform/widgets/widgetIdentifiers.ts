/** The name under which plugins/withWidgets.js registers the widget on both platforms. */
export const WIDGET_NAME = 'ChecklistWidget'

export const APP_URL = 'retick://'

export function getTableUrl(tableId: string): string {
  return `${APP_URL}table/${tableId}`
}
