import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';
import { MORNING_TIMEZONE } from './support/timezones';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  testMatch: '*.spec.ts',
  testIgnore: ['screenshots/**', 'benchmarks/**'],
  fullyParallel: true,
  workers: 2,
  // The timeouts only end a test that hangs, so they leave room for a slow, busy machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    // Each worker loads this file again, after the global setup has set the address.
    baseURL: process.env.E2E_WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: MORNING_TIMEZONE,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${path.join(__dirname, 'fixtures/speech.wav')}%noloop`,
      ],
    },
  },
});
