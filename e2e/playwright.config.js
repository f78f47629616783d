import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/testing/findChromium';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  globalSetup: './support/startStack.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    actionTimeout: 30000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 1440, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
