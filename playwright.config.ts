import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const METRO_PORT = process.env.METRO_PORT ?? '8181';
const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './test/setup/buildDevServer.ts',
  workers: 1,
  reporter: 'list',
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Addis_Ababa',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'test/flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.scenario.ts' },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.benchmark.ts' },
  ],
  webServer: {
    command: `npm run preview -- --port ${METRO_PORT}`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    // Waiting for the bundle keeps its first build out of the first test's time limit.
    url: `${PREVIEW_URL}/dev/browser.bundle?platform=web&dev=true`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
