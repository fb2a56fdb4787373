import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  outputDir: '../.cache/speech-results',
  // Whisper's threads wait for each other, so two runs side by side are slower than two in turn.
  workers: 1,
  timeout: 600_000,
});
