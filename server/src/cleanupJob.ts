import { deleteExpiredRateLimits } from './auth/rateLimiters';
import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredCodes } from './auth/signInCodes';
import type { ServerDependencies } from './dependencies';
import { deleteAbandonedRecordings } from './recordings/deleteAbandonedRecordings';
import {
  erasePendingFiles,
  type ErasureLogger,
} from './recordings/pendingErasures';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;

type CleanupJob = {
  /** Resolves when the run in progress has finished. */
  stop: () => Promise<void>;
};

/** Every step is idempotent, so several instances can run it at once. */
export async function runCleanup(
  dependencies: ServerDependencies,
  logger: ErasureLogger,
): Promise<void> {
  const { database, clock } = dependencies;
  const steps: Record<string, () => Promise<void>> = {
    recordings: () => deleteAbandonedRecordings(dependencies),
    erasures: () => erasePendingFiles(dependencies, logger),
    sessions: () => deleteExpiredSessions(database, clock.getNow()),
    codes: () => deleteExpiredCodes(database, clock.getNow()),
    rateLimits: () => deleteExpiredRateLimits(database),
  };
  for (const [step, runStep] of Object.entries(steps)) {
    try {
      await runStep();
    } catch (error) {
      logger.error({ err: error, step }, 'cleanup step failed');
    }
  }
}

/** Runs the cleanup now and then periodically. Runs never overlap. */
export function startCleanupJob(
  dependencies: ServerDependencies,
  logger: ErasureLogger,
): CleanupJob {
  let latestRun = runCleanup(dependencies, logger);
  const timer = setInterval(() => {
    latestRun = latestRun.then(() => runCleanup(dependencies, logger));
  }, CLEANUP_INTERVAL_MS);
  return {
    stop: () => {
      clearInterval(timer);
      return latestRun;
    },
  };
}
