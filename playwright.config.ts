import { defineConfig } from '@playwright/test';
import { installedBrowser } from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Decoding and drawing run on the processor here, so the limits leave room for a busy machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 1194, height: 834 },
    // Each test's empty profile would fetch the whole build. offline.spec.ts allows it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: installedBrowser() },
  },
});
