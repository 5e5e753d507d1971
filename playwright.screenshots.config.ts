import { defineConfig } from '@playwright/test';

import browserTestConfig from './playwright.config';

export default defineConfig(browserTestConfig, {
  testMatch: 'screenshots.ts',
  use: { deviceScaleFactor: 2 },
});
