import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import type { Api } from '../api/createApi';
import type { SessionManager, SessionState } from '../store/session/types';

const SessionManagerContext = createContext<SessionManager | null>(null);
const SessionStateContext = createContext<SessionState>({ status: 'loading' });

type SessionProviderProps = {
  sessionManager: SessionManager;
  children: ReactNode;
};

/** Restores the stored session, and provides its Redux store while signed in. */
export function SessionProvider({
  sessionManager,
  children,
}: SessionProviderProps): ReactElement {
  const state = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );

  useEffect(() => {
    sessionManager.restoreSession();
  }, [sessionManager]);

  // `children` remount at sign-in and sign-out, so no screen state outlives an account.
  return (
    <SessionManagerContext value={sessionManager}>
      <SessionStateContext value={state}>
        {state.status === 'signed_in' ? (
          <Provider store={state.session.store}>{children}</Provider>
        ) : (
          children
        )}
      </SessionStateContext>
    </SessionManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (sessionManager === null) {
    throw new Error('useSessionManager requires a SessionProvider.');
  }
  return sessionManager;
}

export function useSessionState(): SessionState {
  return useContext(SessionStateContext);
}

export function useApiClient(): Api {
  const state = useSessionState();
  if (state.status !== 'signed_in') {
    throw new Error(
      `useApiClient requires status signed_in, not ${state.status}.`,
    );
  }
  return state.session.api;
}
