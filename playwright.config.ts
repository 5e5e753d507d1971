import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';
import {
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/support/environment';

const PYTHON = 'poetry -P packages/server run python';
const PREVIEW_DIRECTORY = `${OUTPUT_DIRECTORY}/preview`;
const START_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The accessibility and workflow tests watch a simulator that runs in real time.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      command: `${PYTHON} -m dev.prepare_database --recreate && ${PYTHON} -m dev.manage seed_demo && ${PYTHON} -m uvicorn config.asgi:application --host 127.0.0.1 --port ${SERVER_PORT} --log-level warning`,
      url: `${SERVER_URL}/health`,
      env: { ...SERVER_ENVIRONMENT, LOG_LEVEL: 'ERROR' },
      timeout: START_TIMEOUT_MS,
    },
    { command: `${PYTHON} -m dev.demo.simulator`, env: { SERVER_URL } },
    {
      command: `vite build --config dev/preview/vite.config.ts --outDir "${PREVIEW_DIRECTORY}" --emptyOutDir --logLevel error && ${PYTHON} -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory "${PREVIEW_DIRECTORY}" 2>/dev/null`,
      url: PREVIEW_URL,
      env: { SERVER_URL },
      timeout: START_TIMEOUT_MS,
    },
  ],
});
