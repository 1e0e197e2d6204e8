import type { LoginBody } from '@curbnote/common';
import type { Unsubscribe } from '../../device/types';
import type { AppStore } from '../types';
import type { Session } from './openSession';

export type SignOutReason =
  | 'expired'
  /** The account still exists: the server refused the deletion's token. */
  | 'expired_before_deletion'
  | 'deleted';

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the outbox could not be read. Nothing was erased. */
  | { status: 'error' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; session: Session };

export type EmailCode = { email: string; code: string };

export type CodeSignIn = EmailCode & { isPasswordForgotten?: boolean };

export type SessionManager = {
  getState: () => SessionState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Opens the stored session: at launch, and to retry after status `error`. */
  restoreSession: () => Promise<void>;
  signUp: (input: LoginBody) => Promise<void>;
  signInWithPassword: (input: LoginBody) => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signInWithCode: (input: CodeSignIn) => Promise<void>;
  /**
   * Replaces the open session with one from a code sign-in, which may set a
   * password without the current one. The outbox, drafts and cache carry over,
   * and the screens stay mounted. Resolves with the new session's store.
   */
  reauthenticateSession: (emailCode: EmailCode) => Promise<AppStore>;
  /** Erases the user's data from the phone, unsent notes included. Works offline. */
  signOut: () => Promise<void>;
  /** When it rejects, nothing has been erased from the phone. */
  deleteAccount: () => Promise<void>;
};
