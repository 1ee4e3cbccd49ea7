import { listLiveTableRevisions } from '@/db/widgetRepository'
import { getResetState } from '@/domain/resetState'
import type { WidgetTable } from '@/domain/widgetData'
import type { WidgetHost } from '@/platform/widgets/WidgetHost'
import { loadWidgetTable } from './loadWidgetTable'
import { mergeWidgetTaps } from './mergeWidgetTaps'
import type { WidgetContext } from './widgetContext'

const latestPublishByHost = new WeakMap<WidgetHost, Promise<void>>()

/** Loads each changed table in its own transaction, so that a check never waits for them all. */
async function collectTables(context: WidgetContext): Promise<WidgetTable[]> {
  const { database, clock, widgetHost } = context
  const publishedTables = new Map((await widgetHost.readTables()).map((table) => [table.id, table]))
  const storedTables = await listLiveTableRevisions(database)
  const selectedIds = new Set(await widgetHost.selectTableIds(storedTables.map(({ id }) => id)))
  const { localTime } = clock.getTime()

  const tables = []
  for (const stored of storedTables.filter(({ id }) => selectedIds.has(id))) {
    const revision = `${stored.revision}/${getResetState(stored, localTime).cutoff}`
    const published = publishedTables.get(stored.id)
    const table =
      published?.revision === revision
        ? published
        : await loadWidgetTable(context, { id: stored.id, revision })
    if (table) tables.push(table)
  }
  return tables
}

/**
 * Merges the widgets' taps, then sends the widgets the current tables. Calls run one at a time, so
 * that older data never replaces newer data.
 */
export function publishWidgets(context: WidgetContext): Promise<void> {
  const { widgetHost } = context
  const result = Promise.allSettled([latestPublishByHost.get(widgetHost)]).then(async () => {
    const mergedTaps = await mergeWidgetTaps(context)
    await widgetHost.writeTables(await collectTables(context), mergedTaps)
  })
  latestPublishByHost.set(widgetHost, result)
  return result
}
