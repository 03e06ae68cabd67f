import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/chromium';

const PORT = Number(process.env.TEST_PORT ?? 4173);

/** Set `BASE_URL` to drive a server that is already running, in place of the build in dist/. */
const BASE_URL = process.env.BASE_URL;

export default defineConfig({
  testDir: 'test',
  testMatch: '{journeys,scene}/*.spec.ts',
  outputDir: process.env.TEST_OUTPUT ?? 'test-results',
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  // Software GL spreads each page over every core, so more workers only slow each other.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: BASE_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: chromiumOptions(),
    // Only the offline journeys need every file stored.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
  webServer: BASE_URL ? undefined : { command: `npm run -s serve -- ${PORT}`, port: PORT },
});
