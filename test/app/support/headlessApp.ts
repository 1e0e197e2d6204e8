import { createId } from '../../fixtures/builders';
import {
  advanceTime,
  connectSessionManager,
  createTestSession,
} from './createTestSession';

/** Wraps the methods of `service` so that they hang once `appProcess` is killed. */
function bindToProcess(service, appProcess) {
  return new Proxy(service, {
    get:
      (target, name) =>
      (...args) =>
        appProcess.isKilled ? new Promise(() => {}) : target[name](...args),
  });
}

function startProcess(device, backend) {
  const appProcess = { isKilled: false };
  const processDevice = {
    ...device,
    recorder: bindToProcess(device.recorder, appProcess),
    reminders: bindToProcess(device.reminders, appProcess),
    tokenStore: bindToProcess(device.tokenStore, appProcess),
    storage: {
      openDatabase: name =>
        bindToProcess(device.storage.openDatabase(name), appProcess),
    },
  };
  appProcess.sessionManager = connectSessionManager(
    processDevice,
    bindToProcess(backend, appProcess).adapter,
  );
  return appProcess;
}

/** Returns the app without its screens, not launched yet. Takes the options of `createTestSession`. */
export function createHeadlessApp(options) {
  const { device, backend } = createTestSession(options);
  const userId = backend.records.user.id;
  let appProcess = {};

  const app = {
    device,
    backend,
    cacheEntries: device.storage.getEntries(`cache-${userId}`),
    outboxEntries: device.storage.getEntries(`outbox-${userId}`),
    getStore: () => app.sessionManager.getState().session.store,
    select: (selector, ...args) => selector(app.getStore().getState(), ...args),
    /** Dispatches `action`, and then runs the background work that needs no timer. */
    dispatch: async action => {
      const result = await app.getStore().dispatch(action);
      await advanceTime();
      return result;
    },
    /** Kills the running process, if there is one, and starts a new one. */
    launch: async () => {
      appProcess.isKilled = true;
      appProcess = startProcess(device, backend);
      app.sessionManager = appProcess.sessionManager;
      await app.sessionManager.restoreSession();
      await advanceTime();
    },
    signIn: async () => {
      await app.sessionManager.signInWithPassword({
        email: backend.records.user.email,
        password: 'test password',
      });
      await advanceTime();
    },
    setOnline: async isOnline => {
      device.networkMonitor.setOnline(isOnline);
      await advanceTime();
    },
    enterForeground: async () => {
      device.appLifecycle.setForeground(true);
      await advanceTime();
    },
    createAudioFile: () => {
      const recordingId = createId();
      const fileName = `${recordingId}.m4a`;
      device.recorder.fileNames.add(fileName);
      return { recordingId, fileName };
    },
  };
  return app;
}

export async function launchHeadlessApp(options) {
  const app = createHeadlessApp(options);
  await app.launch();
  return app;
}
