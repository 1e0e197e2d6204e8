import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildDatabaseUrl,
  dropDatabase,
  generateDatabaseName,
} from '../../../dev/databaseAdmin';
import { startDevServer } from '../../../dev/server/startDevServer';
import { TEST_NOW } from '../../fakes/fakeClock';
import { VITE_CONFIG_PATH } from './buildPreview';

/** A clock that runs from TEST_NOW. */
function startClock() {
  const offsetMs = Date.parse(TEST_NOW) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

/** Starts the real server on a new database, and serves the preview for it. */
export async function startBackend({ adapters, hasDemoAccount }) {
  const databaseName = generateDatabaseName('e2e');
  const recordingsDirectory = await mkdtemp(
    path.join(tmpdir(), 'curbnote-recordings-'),
  );
  const signInCodesByEmail = new Map();
  const mailer = {
    sendSignInCode: async (email, code) => {
      signInCodesByEmail.set(email, code);
    },
  };
  const apiServer = await startDevServer({
    databaseUrl: buildDatabaseUrl(databaseName),
    recordingsDirectory,
    port: 0,
    hasDemoAccount,
    adapters: { clock: startClock(), mailer, ...adapters },
  });

  const { preview } = await import('vite');
  const previewServer = await preview({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'silent',
    build: { outDir: process.env.PREVIEW_DIRECTORY },
    server: { proxy: { '/api/': { target: apiServer.url } } },
    preview: { port: 0 },
  });

  return {
    ...apiServer.dependencies,
    apiUrl: apiServer.url,
    previewUrl: previewServer.resolvedUrls.local[0],
    recordingsDirectory,
    signInCodesByEmail,
    stop: async () => {
      await previewServer.close();
      await apiServer.stop();
      await dropDatabase(databaseName);
      await rm(recordingsDirectory, { recursive: true, force: true });
    },
  };
}
