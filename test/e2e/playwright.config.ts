// The browser tests: the real app in Chromium, against the real server.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  // A test that passes only when retried is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
