const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, PREVIEW_PORT } = require('./support/urls');

// These scenes place orders or make riders available, so in parallel they would receive each other's offers.
const DISPATCH_SCENES = '{admin,edgeCases,orders,rider}.spec.js';

module.exports = defineConfig({
  outputDir: 'results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'Africa/Cairo',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 600_000 },
    {
      name: 'screenshots-dispatch',
      testDir: 'scenes',
      testMatch: DISPATCH_SCENES,
      timeout: 600_000,
      workers: 1,
    },
    { name: 'screenshots', testDir: 'scenes', testIgnore: DISPATCH_SCENES, timeout: 600_000 },
  ],
  webServer: [
    {
      command: `poetry -C ../server run python -m dev.serve --temporary --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: `npm start -- --no-dev --localhost --port ${PREVIEW_PORT}`,
      cwd: '../dev/preview',
      port: PREVIEW_PORT,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
