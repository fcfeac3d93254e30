import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const PORT = 8085;

export default defineConfig({
  testDir: 'test/benchmarks',
  outputDir: baseConfig.outputDir,
  timeout: 600_000,
  reporter: 'list',
  use: { ...baseConfig.use, baseURL: `http://localhost:${PORT}`, actionTimeout: 120_000 },
  webServer: {
    command: `npm run dev -- --port ${PORT} --no-dev --minify`,
    port: PORT,
    env: { BROWSER: 'none' },
  },
});
