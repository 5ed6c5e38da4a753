import { defineConfig } from '@playwright/test'
import { getLaunchOptions } from './dev/commands/chromium'

const DEV_SERVER_PORT = 8099

/** APP_URL names a preview that is already running. */
const appUrl = process.env.APP_URL ?? `http://localhost:${DEV_SERVER_PORT}`

export default defineConfig({
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // The playback tests run in real time. One that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions() },
  projects: [
    { name: 'joiner', testDir: 'test/browser/joiner' },
    {
      name: 'app',
      testDir: 'test/browser/app',
      use: { baseURL: appUrl, viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure' }
    }
  ],
  webServer: process.env.APP_URL
    ? undefined
    : {
        command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
        // Metro answers this only once it has built the bundle, so no test waits for the build.
        url: `${appUrl}/index.tsx.bundle?platform=web&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
        env: { CI: '1', BROWSER: 'none' },
        timeout: 300_000
      }
})
