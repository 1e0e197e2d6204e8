import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from './dev/environment';
import { findChromium } from './test/e2e/support/findChromium';
import { TEST_TIME_ZONE } from './test/fakes/fakeClock';

loadEnvironmentFile();
// The workers run the server, which dates the demo account in its own time zone.
process.env.TZ = TEST_TIME_ZONE;

export default defineConfig({
  testDir: './test/e2e',
  globalSetup: require.resolve('./test/e2e/support/buildPreview'),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    permissions: ['microphone'],
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
});
