import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';

import {getStackSettings} from './dev/runner/stackSettings';

const {previewUrl} = getStackSettings('e2e');

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: 2,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', {encoding: 'utf8'}).trim(),
    },
  },
  projects: [
    {name: 'accounts', testMatch: 'sampleAccounts.setup.ts', teardown: 'logs'},
    {name: 'flows', testMatch: '*.spec.ts', dependencies: ['accounts']},
    {name: 'logs', testMatch: 'logs.teardown.ts'},
  ],
  webServer: {
    command: 'tsx dev/runner/startE2eStack.ts',
    url: previewUrl,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
  },
});
