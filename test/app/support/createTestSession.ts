import { createSessionManager } from '../../../src/store/session/createSessionManager';
import { createFakeBackend } from '../../fakes/fakeBackend';
import { TEST_NOW } from '../../fakes/fakeClock';
import { createFakeDevice } from '../../fakes/fakeDevice';

/** Installs Jest's fake timers at TEST_NOW, which discards the previous test's timers. */
export function installFakeTimers() {
  jest.useFakeTimers({
    now: new Date(TEST_NOW),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

/** Runs the pending promise callbacks, and the timers due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await new Promise(resolve => setImmediate(resolve));
}

export function connectSessionManager(device, httpAdapter) {
  return createSessionManager({
    device,
    apiBaseUrl: 'https://api.curbnote.test',
    httpAdapter,
  });
}

/**
 * Returns a fake phone, a fake backend that holds `records`, and a session
 * manager that has not restored its session yet. Installs fake timers.
 */
export function createTestSession({ isSignedIn = true, ...records } = {}) {
  installFakeTimers();
  const device = createFakeDevice();
  const backend = createFakeBackend(records);
  device.networkMonitor.subscribeToConnection(isOnline => {
    backend.isReachable = isOnline;
  });
  if (isSignedIn) {
    const userId = backend.records.user.id;
    device.tokenStore.credentials = { token: `token-${userId}`, userId };
  }
  return {
    device,
    backend,
    sessionManager: connectSessionManager(device, backend.adapter),
  };
}
