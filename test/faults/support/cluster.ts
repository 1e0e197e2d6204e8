import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { Client } from 'pg';
import { startMockProvider } from '../../fakes/mockProvider';
import { startMockSmtpServer } from '../../fakes/mockSmtpServer';
import { startServerProcess } from '../../support/serverProcess';
import { restoreProvider } from './providerReplies';
import { createStorage, deleteStorage } from './storage';

export const INSTANCE_INDEXES = [0, 1];

/** Far above the longest wait in a scenario, the 30 s extraction lease. */
const SCENARIO_TIMEOUT_MS = 480_000;

export async function startInstance(cluster, instanceIndex) {
  cluster.timeoutSignal.throwIfAborted();
  const { url, child } = await startServerProcess({
    databaseUrl: cluster.databaseUrl,
    recordingsDirectory: cluster.recordingsDirectory,
    provider: cluster.mockProvider.settings,
    smtp: cluster.smtpServer.settings,
  });
  const exitPromise = once(child, 'exit');
  cluster.instances[instanceIndex] = { url, child, exitPromise };
}

/** Resolves with `[exitCode, signal]`. */
export function killInstance({ child, exitPromise }) {
  child.kill('SIGKILL');
  return exitPromise;
}

/** Sends SIGTERM, and resolves when the instance has begun to stop. */
export async function terminateInstance({ child }) {
  const logLines = on(createInterface(child.stdout), 'line', {
    close: ['close'],
  });
  child.kill('SIGTERM');
  for await (const [line] of logLines) {
    if (line.includes('stopping')) {
      return;
    }
  }
  throw new Error('The instance exited before it logged "stopping"');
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
