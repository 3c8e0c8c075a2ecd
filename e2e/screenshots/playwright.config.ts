import {defineConfig} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../dev/runner/stackSettings';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  fullyParallel: true,
  workers: '75%',
  use: {...baseConfig.use, contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'setup', testDir: '..', testMatch: '*.setup.ts'},
    {name: 'screens', testMatch: 'screens.capture.ts', dependencies: ['setup']},
  ],
  webServer: [baseConfig.webServer!].flat().map(server => ({...server, cwd: PROJECT_DIRECTORY})),
});
