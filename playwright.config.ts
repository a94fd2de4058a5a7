import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, FAKES_PORT, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

export default defineConfig({
  fullyParallel: true,
  workers: 3,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/states', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Phoenix',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      // Phones position glyphs without hinting.
      args: ['--font-render-hinting=none'],
    },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev.stack --temporary --port ${API_PORT} --fakes-port ${FAKES_PORT}`,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      timeout: 120_000,
    },
    {
      command: `expo export --platform web dev && expo serve dev/dist --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ],
});
