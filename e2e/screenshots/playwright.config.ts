import { defineConfig } from '@playwright/test';

import { LARGEST_FONT_SCALE } from '../../dev/phone/phoneModels';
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
    { name: 'en-largest', use: { fontScale: LARGEST_FONT_SCALE } },
  ],
});
