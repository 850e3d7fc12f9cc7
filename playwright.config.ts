import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './e2e/support/chromium';
import {
  databaseName,
  getDatabaseUrl,
  metroPort,
  metroUrl,
  serverPort,
  serverUrl,
} from './e2e/support/settings';

// A cold Go build and a cold Metro build each take minutes on two cores.
const startupTimeoutMs = 600_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.output/playwright',
  // The dev server has one clock for all of its clients.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    baseURL: metroUrl,
    hasTouch: true,
    isMobile: true,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'UTC',
    viewport: {width: 390, height: 844},
  },
  webServer: [
    {
      name: 'server',
      command: 'npx tsx e2e/support/dropDatabase.ts && go -C server run ./dev',
      env: {
        DATABASE_URL: getDatabaseUrl(databaseName),
        HTTP_ADDR: `127.0.0.1:${serverPort}`,
        LOG_LEVEL: 'warn',
        SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '100',
      },
      url: `${serverUrl}/ready`,
      timeout: startupTimeoutMs,
    },
    {
      name: 'metro',
      command: `npx metro serve --config e2e/support/metro.config.js --host 127.0.0.1 --port ${metroPort}`,
      port: metroPort,
      timeout: startupTimeoutMs,
    },
  ],
  globalSetup: './e2e/support/globalSetup.ts',
});
