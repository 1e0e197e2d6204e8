import { runBestEffort } from '../utils/runBestEffort';
import { createSerialQueue } from '../utils/serialQueue';

/** Orders one session's asynchronous work. Jobs with one key never overlap. */
export type JobRunner = {
  /** Runs `job` after the earlier jobs of `key`. Rejects once stopped. */
  runSerially: <Result>(
    key: string,
    job: () => Promise<Result>,
  ) => Promise<Result>;
  /**
   * Like `runSerially`, but joins a job of `key` that has not started yet, so a
   * burst of calls causes one more run at most. Never rejects.
   */
  runCoalesced: (key: string, job: () => Promise<void>) => Promise<void>;
  /** Calls `callback` after `delayMs`, replacing the timer of `key`. */
  setTimer: (key: string, delayMs: number, callback: () => void) => void;
  /** Clears the timers, refuses new jobs and waits for the accepted ones. */
  stopJobs: () => Promise<void>;
};

export function createJobRunner(): JobRunner {
  const queues = new Map<string, ReturnType<typeof createSerialQueue>>();
  const waitingJobs = new Map<string, Promise<void>>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  async function runSerially<Result>(
    key: string,
    job: () => Promise<Result>,
  ): Promise<Result> {
    if (isStopped) {
      throw new Error(`Job "${key}" was submitted after stopJobs.`);
    }
    const runInOrder = queues.get(key) ?? createSerialQueue();
    queues.set(key, runInOrder);
    return runInOrder(job);
  }

  async function runCoalesced(
    key: string,
    job: () => Promise<void>,
  ): Promise<void> {
    if (!isStopped && !waitingJobs.has(key)) {
      const startJob = (): Promise<void> => {
        waitingJobs.delete(key);
        return job();
      };
      waitingJobs.set(
        key,
        runBestEffort(key, () => runSerially(key, startJob)),
      );
    }
    await waitingJobs.get(key);
  }

  function clearTimer(key: string): void {
    const timer = timers.get(key);
    if (timer !== undefined) {
      clearTimeout(timer);
    }
  }

  function setTimer(key: string, delayMs: number, callback: () => void): void {
    clearTimer(key);
    if (!isStopped) {
      timers.set(key, setTimeout(callback, delayMs));
    }
  }

  async function stopJobs(): Promise<void> {
    isStopped = true;
    timers.forEach(timer => clearTimeout(timer));
    await Promise.all(
      [...queues.values()].map(runInOrder => runInOrder(async () => {})),
    );
  }

  return { runSerially, runCoalesced, setTimer, stopJobs };
}
