import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget'
import { THEMES } from '@/design/themes'
import type { WidgetTable } from '@/domain/widgetData'
import { ChecklistWidget } from './ChecklistWidget.android'
import type { WidgetHost } from './WidgetHost'
import { WIDGET_NAME } from './widgetIdentifiers'
import { readWidgetTableId } from './widgetTableIds.android'

export function createWidgetHost(): WidgetHost {
  let publishedTables: WidgetTable[] = []
  const contentKeysByWidgetId = new Map<number, string>()

  /** Skips an instance whose content is unchanged, because drawing encodes two bitmaps. */
  async function drawWidget({ widgetId, width, height }: WidgetInfo): Promise<void> {
    const tableId = await readWidgetTableId(widgetId)
    const table = publishedTables.find(({ id }) => id === tableId)
    const contentKey = [tableId, table?.revision, width, height].join()
    if (contentKeysByWidgetId.get(widgetId) === contentKey) return

    const props = { table, isConfigured: tableId !== null, width, height }
    await requestWidgetUpdateById({
      widgetName: WIDGET_NAME,
      widgetId,
      renderWidget: () => ({
        light: <ChecklistWidget {...props} theme={THEMES.light} />,
        dark: <ChecklistWidget {...props} theme={THEMES.dark} />,
      }),
    })
    contentKeysByWidgetId.set(widgetId, contentKey)
  }

  return {
    async selectTableIds(tableIds) {
      const widgets = await getWidgetInfo(WIDGET_NAME)
      const shownIds = await Promise.all(widgets.map(({ widgetId }) => readWidgetTableId(widgetId)))
      return tableIds.filter((tableId) => shownIds.includes(tableId))
    },

    readTables: () => Promise.resolve(publishedTables),

    // The task handler writes each tap to the database.
    readTaps: () => Promise.resolve([]),

    async writeTables(tables) {
      publishedTables = tables
      for (const widget of await getWidgetInfo(WIDGET_NAME)) await drawWidget(widget)
    },
  }
}
