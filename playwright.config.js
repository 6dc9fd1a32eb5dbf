const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./scripts/chromium.cjs');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    // Only the tests of the installed app need it, and it costs every other test a copy of the build.
    serviceWorkers: 'block',
  },
});
