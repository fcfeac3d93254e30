import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: '100%',
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    {
      name: 'screens',
      testDir: 'test/screens',
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
