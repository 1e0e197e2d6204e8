import { Client } from 'pg';
import { startMockProvider } from '../../fakes/mockProvider';
import { startMockSmtpServer } from '../../fakes/mockSmtpServer';
import {
  startServerProcess,
  waitForLogMatch,
} from '../../support/serverProcess';
import { restoreProvider } from './providerReplies';
import { createStorage, deleteStorage } from './storage';

export const INSTANCE_INDEXES = [0, 1];

/** Far above the longest wait in a scenario, the 30 s extraction lease. */
const SCENARIO_TIMEOUT_MS = 480_000;

export async function startInstance(cluster, instanceIndex) {
  cluster.timeoutSignal.throwIfAborted();
  cluster.instances[instanceIndex] = await startServerProcess({
    databaseUrl: cluster.databaseUrl,
    recordingsDirectory: cluster.recordingsDirectory,
    provider: cluster.mockProvider.settings,
    smtp: cluster.smtpServer.settings,
  });
}

/** Resolves with `[exitCode, signal]`. */
export function killInstance({ child, exitPromise }) {
  child.kill('SIGKILL');
  return exitPromise;
}

/** Sends SIGTERM, and resolves when the instance has begun to stop. */
export function terminateInstance({ child }) {
  child.kill('SIGTERM');
  return waitForLogMatch(child.stdout, /stopping/);
}

/** Ends the instances' connections, and none to any other database. */
export async function dropDatabaseConnections({ databaseClient }) {
  await databaseClient.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database()
      AND backend_type = 'client backend'
      AND pid <> pg_backend_pid()`);
}

/**
 * Gives the enclosing `describe` block two production server processes that
 * share an empty database, a recordings directory and a mock provider.
 */
export function setUpCluster() {
  const cluster = { instances: [] };

  beforeAll(async () => {
    cluster.timeoutSignal = AbortSignal.timeout(SCENARIO_TIMEOUT_MS);
    Object.assign(cluster, await createStorage());
    cluster.databaseClient = new Client(cluster.databaseUrl);
    await cluster.databaseClient.connect();
    cluster.smtpServer = await startMockSmtpServer();
    cluster.mockProvider = await startMockProvider();
    restoreProvider(cluster.mockProvider);
    for (const instanceIndex of INSTANCE_INDEXES) {
      await startInstance(cluster, instanceIndex);
    }
  });

  afterAll(async () => {
    await Promise.all(cluster.instances.map(killInstance));
    await Promise.all([
      cluster.mockProvider?.close(),
      cluster.smtpServer?.close(),
      cluster.databaseClient?.end(),
    ]);
    await deleteStorage();
  });

  return cluster;
}
