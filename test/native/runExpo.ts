import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const REPOSITORY_ROOT = path.join(__dirname, '../..')

/** Runs the Expo CLI offline in `projectRoot`. Throws with its error output when it fails. */
export function runExpo(projectRoot: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    // Jest sets NODE_ENV to "test", which would change how Babel compiles the app.
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  })
}
