import { ToastAndroid } from 'react-native'
import type { WidgetTaskHandlerProps } from 'react-native-android-widget'
import * as z from 'zod/mini'
import { findLiveTable } from '@/db/tableRepository'
import { widgetTapSchema } from '@/domain/widgetData'
import { setRowsChecked } from '@/features/grid/rowCommands'
import { i18n } from '@/i18n'
import { removeWidgetTableId } from '@/platform/widgets/widgetTableIds.android'
import { publishWidgets } from './publishWidgets'
import type { WidgetContext } from './widgetContext'

const clickDataSchema = z.pick(widgetTapSchema, { tableId: true, rowId: true, checked: true })

async function saveClick(context: WidgetContext, clickData: unknown): Promise<void> {
  const { data } = clickDataSchema.safeParse(clickData)
  if (!data || !(await findLiveTable(context.database, data.tableId))) return
  await setRowsChecked(context, {
    tableId: data.tableId,
    rowIds: [data.rowId],
    checked: data.checked,
  })
}

/** Handles an event from the launcher. It runs in the app's runtime, with or without its UI. */
export async function handleWidgetTask(
  context: WidgetContext,
  { widgetAction, widgetInfo, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') return removeWidgetTableId(widgetInfo.widgetId)
  if (widgetAction === 'WIDGET_CLICK') {
    await saveClick(context, clickActionData).catch(() =>
      ToastAndroid.show(i18n.t('common.saveFailed'), ToastAndroid.LONG),
    )
  }
  await publishWidgets(context)
}
