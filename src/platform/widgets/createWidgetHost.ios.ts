import { createWidget } from 'expo-widgets'
import type * as z from 'zod/mini'
import { widgetTableSchema, widgetTapSchema, type WidgetTap } from '@/domain/widgetData'
import { ChecklistLayout } from './ChecklistLayout.ios'
import { createLayoutProps } from './layoutProps'
import type { WidgetHost } from './WidgetHost'
import { WIDGET_NAME } from './widgetIdentifiers'

function getTapKey({ tableId, rowId, timestamp }: WidgetTap): string {
  return `${tableId}/${rowId}/${timestamp}`
}

/**
 * Stores one timeline entry, which all widget instances share and to which the layout adds taps.
 * plugins/withWidgetResetEntries.js makes WidgetKit render that entry again at each reset.
 */
export function createWidgetHost(): WidgetHost {
  const widget = createWidget(WIDGET_NAME, ChecklistLayout, createLayoutProps([], []))

  async function readValidItems<Item>(
    key: 'tables' | 'taps',
    schema: z.ZodMiniType<Item>,
  ): Promise<Item[]> {
    const [entry] = await widget.getTimeline()
    const items: unknown = entry?.props[key]
    if (!Array.isArray(items)) return []
    return items.map((item) => schema.safeParse(item).data).filter((item) => item !== undefined)
  }

  return {
    // The user can pick any table while the app is closed.
    selectTableIds: (tableIds) => Promise.resolve(tableIds),

    readTables: () => readValidItems('tables', widgetTableSchema),

    readTaps: () => readValidItems('taps', widgetTapSchema),

    async writeTables(tables, mergedTaps) {
      const mergedKeys = new Set(mergedTaps.map(getTapKey))
      // The extension may have stored more taps since `mergedTaps` were read.
      const storedTaps = await readValidItems('taps', widgetTapSchema)
      const newTaps = storedTaps.filter((tap) => !mergedKeys.has(getTapKey(tap)))
      widget.updateSnapshot(createLayoutProps(tables, newTaps))
      const options = tables.map(({ id, name }) => ({ name, value: id }))
      widget.setConfigurationParameterEnum('tableId', options)
    },
  }
}
