import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'generateScreenshots.ts',
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
