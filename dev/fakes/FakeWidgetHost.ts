import { createStore } from 'zustand/vanilla'
import type { WidgetTable, WidgetTap } from '@/domain/widgetData'
import type { WidgetHost } from '@/platform/widgets/WidgetHost'

interface SharedContainer {
  tables: WidgetTable[]
  taps: WidgetTap[]
}

/** Keeps the widgets' shared container in memory. */
export class FakeWidgetHost implements WidgetHost {
  readonly container = createStore<SharedContainer>(() => ({ tables: [], taps: [] }))

  addTap(tap: WidgetTap): void {
    this.container.setState(({ taps }) => ({ taps: [...taps, tap] }))
  }

  selectTableIds(tableIds: string[]): Promise<string[]> {
    return Promise.resolve(tableIds)
  }

  readTables(): Promise<WidgetTable[]> {
    return Promise.resolve(this.container.getState().tables)
  }

  readTaps(): Promise<WidgetTap[]> {
    return Promise.resolve(this.container.getState().taps)
  }

  writeTables(tables: WidgetTable[], mergedTaps: WidgetTap[]): Promise<void> {
    this.container.setState(({ taps }) => ({
      tables,
      taps: taps.filter((tap) => !mergedTaps.includes(tap)),
    }))
    return Promise.resolve()
  }
}
