import { configureStore } from '@reduxjs/toolkit';
import { createApi, type Api } from '../../api/createApi';
import type { HttpClientOptions } from '../../api/httpClient';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Credentials } from '../../device/TokenStore';
import type { Unsubscribe } from '../../device/types';
import { readCache } from '../cache/cache';
import { createCollectionState } from '../collection';
import { selectIsOnline } from '../connectionSlice';
import { readDrafts } from '../drafts/draftStorage';
import { createJobRunner } from '../jobRunner';
import { createOutboxState } from '../outbox/outboxSlice';
import { readOutbox } from '../outbox/outboxStorage';
import { rootReducer } from '../rootReducer';
import type { AppStore, RootState, SessionServices } from '../types';
import { openUserDatabases, type UserDatabases } from '../userDatabases';
import { startSync } from './startSync';

type CloseListener = () => Promise<void>;

/** One sign-in. Nothing is shared between two, so a late response cannot reach the next account. */
export type Session = {
  credentials: Credentials;
  store: AppStore;
  api: Api;
  databases: UserDatabases;
  /** Aborts the requests. Once it resolves, the session writes and schedules nothing. */
  closeSession: () => Promise<void>;
  /** `closeSession` awaits `listener`, which can still write to the outbox. */
  subscribeToClose: (listener: CloseListener) => Unsubscribe;
};

type SessionOptions = {
  credentials: Credentials;
  device: DeviceServices;
  httpOptions: HttpClientOptions;
  onExpired: () => void;
};

async function readStoredState({
  cacheDatabase,
  outboxDatabase,
}: UserDatabases): Promise<Partial<RootState>> {
  const [cache, outbox, drafts] = await Promise.all([
    readCache(cacheDatabase),
    readOutbox(outboxDatabase),
    readDrafts(outboxDatabase),
  ]);
  return {
    account: { user: cache.user, revision: 0, passwordOffer: null },
    clients: createCollectionState(cache.clients),
    tasks: createCollectionState(cache.tasks),
    notes: createCollectionState(cache.notes),
    outbox: createOutboxState(outbox),
    drafts,
  };
}

function createStore(
  preloadedState: Partial<RootState>,
  services: SessionServices,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These debug checks walk every client on each keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/** Needs no network. Rejects when the outbox database cannot be listed. */
export async function openSession({
  credentials,
  device,
  httpOptions,
  onExpired,
}: SessionOptions): Promise<Session> {
  const databases = openUserDatabases(device.storage, credentials.userId);
  const storedState = await readStoredState(databases);
  const abortController = new AbortController();
  const api = createApi({
    ...httpOptions,
    session: {
      token: credentials.token,
      signal: abortController.signal,
      isOffline: (): boolean => !selectIsOnline(store.getState()),
      onExpired,
    },
  });
  const services = { ...databases, api, device, jobs: createJobRunner() };
  const store = createStore(storedState, services);
  const stopSync = startSync(store, services);
  const closeListeners = new Set<CloseListener>();

  function subscribeToClose(listener: CloseListener): Unsubscribe {
    closeListeners.add(listener);
    return () => closeListeners.delete(listener);
  }

  async function closeSession(): Promise<void> {
    // Before the abort: while jobs run, an aborted note would be marked failed.
    await Promise.allSettled([...closeListeners].map(listener => listener()));
    stopSync();
    abortController.abort();
    await services.jobs.stopJobs();
  }

  return { credentials, store, api, databases, closeSession, subscribeToClose };
}
