import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';
import { desk } from './support/sizes';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000, toPass: { timeout: 20_000 } },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: desk,
    locale: 'en-AU',
    // For most of the day it is still yesterday here, which shows up any use of the device's own zone.
    timezoneId: 'Pacific/Honolulu',
    contextOptions: { reducedMotion: 'reduce' },
    // Each new context would save the whole app. Tests of reloading offline turn it back on.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
