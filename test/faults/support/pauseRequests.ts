import { setTimeout as sleep } from 'node:timers/promises';
import { attemptNextStep } from './agents';
import { interceptProvider, restoreProvider } from './providerReplies';

const POLL_INTERVAL_MS = 50;
/** Any advisory lock id but the migration's. */
const PAUSE_LOCK_ID = 2;

/** A confirm inserts its task after the status, filing and fact version. */
export const BEFORE_COMMIT = 'INITIALLY IMMEDIATE';
/** PostgreSQL has received COMMIT, and completes it even if the peer is gone. */
export const DURING_COMMIT = 'INITIALLY DEFERRED';

async function pauseConfirms(databaseClient, triggerTiming) {
  await databaseClient.query(`
    SELECT pg_advisory_lock(${PAUSE_LOCK_ID});
    CREATE FUNCTION wait_for_pause_lock() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN PERFORM pg_advisory_xact_lock_shared(${PAUSE_LOCK_ID}); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER pause_confirm AFTER INSERT ON tasks
      DEFERRABLE ${triggerTiming}
      FOR EACH ROW EXECUTE FUNCTION wait_for_pause_lock()`);
}

/** The second lock is granted when the paused transactions have ended. */
async function resumeConfirms(databaseClient) {
  await databaseClient.query(`
    SELECT pg_advisory_unlock(${PAUSE_LOCK_ID});
    SELECT pg_advisory_xact_lock(${PAUSE_LOCK_ID})`);
}

async function countPausedConfirms(databaseClient) {
  const { rowCount } = await databaseClient.query(`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'advisory'`);
  return rowCount;
}

/**
 * Sends every agent's next request, and runs `injectFault` once all of them are
 * paused: a confirm inside its transaction, any other inside its provider call.
 * Then resumes them, and returns the attempts.
 */
export async function injectIntoPausedRequests(
  { databaseClient, mockProvider, timeoutSignal, agents },
  confirmPausePoint,
  injectFault,
) {
  const resumeCallbacks = [];
  interceptProvider(
    mockProvider,
    reply => new Promise(resolve => resumeCallbacks.push(() => resolve(reply))),
  );
  await pauseConfirms(databaseClient, confirmPausePoint);

  async function injectAndResume() {
    while (
      (await countPausedConfirms(databaseClient)) + resumeCallbacks.length <
      agents.length
    ) {
      await sleep(POLL_INTERVAL_MS, undefined, { signal: timeoutSignal });
    }
    await injectFault();
    restoreProvider(mockProvider);
    resumeCallbacks.forEach(resumeCall => resumeCall());
    await resumeConfirms(databaseClient);
  }

  const [attempts] = await Promise.all([
    Promise.all(agents.map(attemptNextStep)),
    injectAndResume(),
  ]);
  return attempts;
}
