import path from 'node:path';
import {
  readListenerSettings,
  readRateLimitSettings,
} from '../../server/src/configuration';
import { getDatabaseUrl, PROJECT_DIRECTORY } from '../environment';
import { requireFreePort } from '../ports';
import { createConfiguredAdapters } from './configuredAdapters';
import { type DevServer, startDevServer } from './startDevServer';

const DEFAULT_RECORDINGS_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  '.data/recordings',
);

/** Starts the dev API as `process.env` configures it, with the demo account. */
export async function startFromEnvironment(): Promise<DevServer> {
  const { env } = process;
  const listenerSettings = readListenerSettings(env);
  await requireFreePort(listenerSettings.port, 'PORT');
  return startDevServer({
    ...listenerSettings,
    ...readRateLimitSettings(env),
    databaseUrl: getDatabaseUrl(),
    recordingsDirectory:
      env.RECORDINGS_DIRECTORY || DEFAULT_RECORDINGS_DIRECTORY,
    adapters: createConfiguredAdapters(env),
    hasDemoAccount: true,
    logStream: process.stdout,
    logLevel: 'warn',
  });
}
