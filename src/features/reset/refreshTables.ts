import { readSettings } from '@/db/settingsRepository'
import { purgeExpiredRecords } from '@/features/history/purgeExpiredRecords'
import { mergeWidgetTaps } from '@/features/widgets/mergeWidgetTaps'
import type { WidgetContext } from '@/features/widgets/widgetContext'
import { recordResets } from './resetCommands'

/** Brings the stored tables up to date with the widgets and the clock. */
export async function refreshTables(context: WidgetContext): Promise<void> {
  // Taps merge first, so that a reset includes them. After a failure they stay in the widget's
  // storage for the next merge.
  await mergeWidgetTaps(context).catch((error: unknown) =>
    console.warn('mergeWidgetTaps failed', error),
  )
  await recordResets(context)

  // Sync purges after its merge, because another device may have restored a record.
  const { syncEnabled } = await readSettings(context.database)
  if (!syncEnabled) await purgeExpiredRecords(context)
}
