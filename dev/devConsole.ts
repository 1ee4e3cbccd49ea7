import { router, type Href } from 'expo-router'
import { createTable, type NewTable } from '@/features/tables/tableCommands'
import { showBaselineList } from './baseline/BaselineList'
import type { DevServices } from './createDevServices'
import { loadLargeTable, loadSampleTables } from './samples/sampleTables'

/** The dev panel's actions for scripts and the JavaScript console. */
interface DevConsole {
  services: DevServices
  advanceClock(minuteCount: number): Promise<void>
  createTable(table: NewTable): Promise<string>
  loadLargeTable(): Promise<string>
  loadSampleTables(): Promise<void>
  navigate(href: Href): void
  showBaselineList: typeof showBaselineList
}

declare global {
  var retickDev: DevConsole
}

export function installDevConsole(services: DevServices): void {
  globalThis.retickDev = {
    services,
    advanceClock: (minuteCount) => services.clock.advanceMinutes(minuteCount),
    createTable: (table) => createTable(services, table),
    loadLargeTable: () => loadLargeTable(services),
    loadSampleTables: () => loadSampleTables(services),
    navigate: (href) => router.navigate(href),
    showBaselineList,
  }
}
