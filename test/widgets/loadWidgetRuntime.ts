import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync, renameSync } from 'node:fs'
import { createContext, runInContext } from 'node:vm'
import { version as uiVersion } from '@expo/ui/package.json'
import { version } from 'expo-widgets/package.json'
import type { FakeClock } from '../FakeClock'

const BUILD_SCRIPT = 'node_modules/expo-widgets/scripts/build-bundle.mjs'
const BUNDLE_PATH = `node_modules/.cache/expo-widgets/runtime-${version}-ui-${uiVersion}.js`

function buildBundle() {
  // The rename keeps a parallel Jest worker from reading a partial file.
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}.js`
  execFileSync(process.execPath, [BUILD_SCRIPT, process.cwd(), 'ios', temporaryPath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  renameSync(temporaryPath, BUNDLE_PATH)
}

/** Evaluates the iOS widget extension's JavaScript bundle and `layout`, on the time of `clock`. */
export function loadWidgetRuntime(layout: string, clock: FakeClock) {
  if (!existsSync(BUNDLE_PATH)) buildBundle()
  const runtime = createContext()
  const RuntimeDate: DateConstructor = runInContext('Date', runtime)
  RuntimeDate.now = () => clock.getTime().timestamp
  RuntimeDate.prototype.getTimezoneOffset = function getTimezoneOffset() {
    const minuteCount = Math.floor(this.getTime() / 60_000)
    return minuteCount - Date.parse(`${clock.toLocalTime(this.getTime())}Z`) / 60_000
  }
  runInContext(readFileSync(BUNDLE_PATH, 'utf8'), runtime)
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime)
  return runtime
}
