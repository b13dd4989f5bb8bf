const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./e2e/support/chromium');

// Not the port of `npm run dev`, so both can run at once.
const port = process.env.E2E_PORT ?? '8082';

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 90000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15000,
    launchOptions,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'node dev/server/serve.js',
    env: { PORT: port },
    url: `http://127.0.0.1:${port}/preview.js`,
    timeout: 600000,
    reuseExistingServer: Boolean(process.env.E2E_PORT),
  },
});
