import type { AuthResult } from '@curbnote/common';
import type { AxiosAdapter } from 'axios';
import { createApi, type Api } from '../../api/createApi';
import { ApiError, hasErrorCode } from '../../api/errors';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Credentials } from '../../device/TokenStore';
import { runBestEffort } from '../../utils/runBestEffort';
import { createSerialQueue } from '../../utils/serialQueue';
import {
  passwordOffered,
  selectPasswordOffer,
  userReceived,
} from '../account/accountSlice';
import { selectIsOnline } from '../connectionSlice';
import { createRevision } from '../revision';
import type { AppStore } from '../types';
import { throwStorageError } from '../userDatabases';
import {
  hasDeletionRequest,
  removeDeletionRequest,
  requestAccountDeletion,
} from './deletionRequest';
import { openSession, type Session } from './openSession';
import { tearDownSession } from './tearDownSession';
import type {
  EmailCode,
  SessionManager,
  SessionState,
  SignOutReason,
} from './types';

type SessionManagerOptions = {
  device: DeviceServices;
  apiBaseUrl: string;
  httpAdapter?: AxiosAdapter;
};

/** Starts in status `loading`, until `restoreSession` is called. */
export function createSessionManager({
  device,
  apiBaseUrl,
  httpAdapter,
}: SessionManagerOptions): SessionManager {
  const httpOptions = { baseUrl: apiBaseUrl, adapter: httpAdapter };
  const publicApi = createApi(httpOptions);
  const runInOrder = createSerialQueue();
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  /** Transitions never overlap. `transition` receives the session that is open by then. */
  function runTransition<Result>(
    transition: (session: Session | null) => Promise<Result>,
  ): Promise<Result> {
    return runInOrder(() =>
      transition(state.status === 'signed_in' ? state.session : null),
    );
  }

  /** Returns a client whose requests neither end `session` nor end with it. */
  function createDetachedApi({ credentials: { token } }: Session): Api {
    return createApi({ ...httpOptions, session: { token } });
  }

  async function endSession(
    session: Session,
    reason: SignOutReason | null,
  ): Promise<void> {
    await tearDownSession(session, device, reason);
    setState({ status: 'signed_out', reason });
  }

  function startSession(credentials: Credentials): Promise<Session> {
    const onExpired = (): Promise<void> =>
      runTransition(async session => {
        if (session?.credentials === credentials) {
          const isDeleted = await hasDeletionRequest(
            session.databases.outboxDatabase,
          );
          await endSession(session, isDeleted ? 'deleted' : 'expired');
        }
      });
    return openSession({ credentials, device, httpOptions, onExpired });
  }

  async function restoreSession(): Promise<void> {
    if (state.status !== 'loading' && state.status !== 'error') {
      return;
    }
    try {
      const credentials = await device.tokenStore.readCredentials();
      setState(
        credentials === null
          ? { status: 'signed_out', reason: null }
          : { status: 'signed_in', session: await startSession(credentials) },
      );
    } catch {
      setState({ status: 'error' });
    }
  }

  function signIn(
    sendAuthRequest: (timezone: string) => Promise<AuthResult>,
    isPasswordForgotten: boolean = false,
  ): Promise<void> {
    return runTransition(async currentSession => {
      if (currentSession !== null) {
        return;
      }
      const { token, user, passwordRemoved } = await sendAuthRequest(
        device.systemSettings.getTimeZone(),
      );
      const revision = createRevision();
      const credentials = { token, userId: user.id };
      await device.tokenStore
        .writeCredentials(credentials)
        .catch(throwStorageError);
      // An interrupted teardown may have left another account's notifications.
      await runBestEffort('cancelAll', () => device.reminders.cancelAll());
      const session = await startSession(credentials).catch(throwStorageError);
      session.store.dispatch(userReceived({ user, revision }));
      if (passwordRemoved || isPasswordForgotten) {
        session.store.dispatch(
          passwordOffered(passwordRemoved ? 'removed' : 'forgotten'),
        );
      }
      await removeDeletionRequest(session.databases.outboxDatabase);
      setState({ status: 'signed_in', session });
    });
  }

  async function reauthenticateSession(
    previousSession: Session | null,
    emailCode: EmailCode,
  ): Promise<AppStore> {
    if (previousSession === null) {
      throw new ApiError('session_expired', 'Sign in again to continue.');
    }
    const { token, user } = await publicApi.verifyCode({
      ...emailCode,
      timezone: device.systemSettings.getTimeZone(),
    });
    // Another phone deleted the account, and the code created an empty one.
    if (user.id !== previousSession.credentials.userId) {
      await endSession(previousSession, 'deleted');
      throw new ApiError('session_expired', 'This account was deleted.');
    }
    const revision = createRevision();
    const credentials = { token, userId: user.id };
    await device.tokenStore
      .writeCredentials(credentials)
      .catch(throwStorageError);
    await previousSession.closeSession();
    const session = await startSession(credentials).catch(error => {
      setState({ status: 'error' });
      throw error;
    });
    session.store.dispatch(userReceived({ user, revision }));
    const passwordOffer = selectPasswordOffer(previousSession.store.getState());
    if (passwordOffer !== null) {
      session.store.dispatch(passwordOffered(passwordOffer));
    }
    setState({ status: 'signed_in', session });
    return session.store;
  }

  async function signOut(session: Session | null): Promise<void> {
    if (session !== null) {
      // Not awaited: a token that cannot be revoked now expires on the server.
      runBestEffort('logOut', createDetachedApi(session).logOut);
      await endSession(session, null);
    }
  }

  async function deleteAccount(session: Session | null): Promise<void> {
    if (session === null) {
      return;
    }
    // Recording an unsent request would make a later expiry pass for a deletion.
    if (!selectIsOnline(session.store.getState())) {
      throw new ApiError('no_network', 'No network');
    }
    try {
      await requestAccountDeletion(
        createDetachedApi(session),
        session.databases.outboxDatabase,
      );
    } catch (error) {
      if (hasErrorCode(error, 'session_expired')) {
        await endSession(session, 'expired_before_deletion');
      }
      throw error;
    }
    await endSession(session, 'deleted');
  }

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession: () => runTransition(restoreSession),
    signUp: input =>
      signIn(timezone => publicApi.signUp({ ...input, timezone })),
    signInWithPassword: input => signIn(() => publicApi.logIn(input)),
    requestCode: email => publicApi.requestCode({ email }),
    signInWithCode: ({ email, code, isPasswordForgotten }) =>
      signIn(
        timezone => publicApi.verifyCode({ email, code, timezone }),
        isPasswordForgotten,
      ),
    reauthenticateSession: emailCode =>
      runTransition(session => reauthenticateSession(session, emailCode)),
    signOut: () => runTransition(signOut),
    deleteAccount: () => runTransition(deleteAccount),
  };
}
