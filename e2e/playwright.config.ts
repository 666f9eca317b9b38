import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';
import { desk } from './support/sizes';

/** `npm test` runs these and `npm run test:long` runs the rest, to keep `npm test` under ten minutes on two cores. */
const coreTests = /acceptance check|first-incident/;

export default defineConfig({
  testMatch: '**/*.spec.ts',
  projects: [
    { name: 'core', grep: coreTests },
    { name: 'long', grepInvert: coreTests },
  ],
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The report lists a test that passes only on a retry as flaky.
  retries: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000, toPass: { timeout: 20_000 } },
  use: {
    // A test's page closes before V8's top compiler tier or parallel garbage collection repays its CPU time.
    launchOptions: getLaunchOptions(['--js-flags=--no-turbofan --single-threaded-gc --min-semi-space-size=16']),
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
