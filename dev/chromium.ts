// Launch options for the system Chromium, shared by browser tests, screenshots and benchmarks.

import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  };
}
