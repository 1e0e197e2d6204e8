import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from './dev/environment';
import { findChromium } from './test/e2e/support/findChromium';
import { TEST_TIME_ZONE } from './test/fakes/fakeClock';

/** A worker's pool holds up to 10 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 6;

loadEnvironmentFile();
// The workers run the server, which dates the demo account in its own time zone.
process.env.TZ = TEST_TIME_ZONE;

export default defineConfig({
  testDir: './test/e2e',
  globalSetup: require.resolve('./test/e2e/support/buildPreview'),
  reporter: 'list',
  workers: Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT),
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
