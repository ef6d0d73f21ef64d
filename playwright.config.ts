import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from './scripts/chromium';

const port = Number(process.env.PORT ?? 4719);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: true,
  // A second try only tells a flaky flow from a broken one. Both fail the run.
  retries: process.env.CI ? 1 : 0,
  failOnFlakyTests: true,
  reporter: [['dot'], ['json', { outputFile: 'build/browser-report.json' }]],
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    // A page lives for a second or two, too briefly to repay compiling ahead or optimising.
    launchOptions: launchOptions('--js-flags=--max-lazy --no-turbofan --no-maglev'),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Karachi',
    // Each test has a new profile, and would store the whole build again. Tests of it allow it.
    serviceWorkers: 'block',
    permissions: ['notifications'],
    // Or the server would compress the app again for each test.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    baseURL: `http://127.0.0.1:${port}/`,
  },
  webServer: { command: `npx vite preview --host 127.0.0.1 --port ${port} --strictPort`, port },
});
