import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: [
    { name: 'en-light', use: { colorScheme: 'light' } },
    { name: 'en-dark', use: { colorScheme: 'dark' } },
    { name: 'es-small', use: { languageTag: 'es-ES', phoneModelName: 'small' } },
  ],
});
