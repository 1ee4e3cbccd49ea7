import type { WidgetTable, WidgetTap } from '@/domain/widgetData'

/** The system's Home Screen and Lock Screen widgets. */
export interface WidgetHost {
  /** Returns the subset of `tableIds` whose data the widgets need. */
  selectTableIds(tableIds: string[]): Promise<string[]>
  /** Returns the tables of the latest `writeTables` call, without malformed ones. */
  readTables(): Promise<WidgetTable[]>
  /** Returns the stored taps, oldest first, without malformed ones. */
  readTaps(): Promise<WidgetTap[]>
  /** Displays `tables` and removes `mergedTaps`, whose effect they include. Other taps remain. */
  writeTables(tables: WidgetTable[], mergedTaps: WidgetTap[]): Promise<void>
}
