import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  testIgnore: [],
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, reducedMotion: 'reduce', timezoneId: 'Europe/London' },
  })),
});
