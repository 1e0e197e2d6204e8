import type { FastifyBaseLogger } from 'fastify';
import { buildServer, type ServerSettings } from './buildServer';
import { startCleanupJob } from './cleanupJob';
import { closeDatabase } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import type { ServerDependencies } from './dependencies';

export type RunningServer = {
  url: string;
  logger: FastifyBaseLogger;
  /** Finishes the requests in flight, then closes the database. Idempotent. */
  stop: () => Promise<void>;
};

/** Prefixes the error of `step` with `failureMessage`, for the operator. */
export async function runStartupStep<Result>(
  failureMessage: string,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    // Drizzle wraps the driver's error, and an AggregateError has no message.
    const rootCause = (error as Error).cause ?? error;
    const { message, code } = rootCause as NodeJS.ErrnoException;
    throw new Error(`${failureMessage}: ${message || code}`, { cause: error });
  }
}

/** Migrates the database, listens, and starts the cleanup job. */
export async function startServer(
  dependencies: ServerDependencies,
  { host, port, ...settings }: ServerSettings & { host: string; port: number },
): Promise<RunningServer> {
  await runStartupStep('Cannot prepare the database at DATABASE_URL', () =>
    migrateDatabase(dependencies.database),
  );
  const server = buildServer(dependencies, settings);
  const url = await runStartupStep('Cannot listen on HOST and PORT', () =>
    server.listen({ host, port }),
  );
  const cleanupJob = startCleanupJob(dependencies, server.log);

  async function stopServer(): Promise<void> {
    await Promise.all([server.close(), cleanupJob.stop()]);
    await closeDatabase(dependencies.database);
  }
  let stopPromise: Promise<void> | undefined;
  return {
    url,
    logger: server.log,
    stop: () => (stopPromise ??= stopServer()),
  };
}

/** On SIGTERM or SIGINT, stops `server` gracefully and exits the process. */
export function stopOnSignals(server: RunningServer): void {
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, async () => {
      server.logger.info({ signal }, 'stopping');
      await server.stop();
      process.exit(0);
    });
  }
}
