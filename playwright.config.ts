import { defineConfig } from '@playwright/test'
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/browserOptions'

const PORT = 8090

/** Set E2E_BASE_URL to test a running dev server instead of a fresh export. */
const E2E_BASE_URL = process.env.E2E_BASE_URL

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    baseURL: E2E_BASE_URL ?? `http://localhost:${PORT}`,
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: E2E_BASE_URL
    ? undefined
    : {
        command: `npm run preview -- --port ${PORT}`,
        cwd: __dirname,
        port: PORT,
        timeout: 600_000,
      },
})
