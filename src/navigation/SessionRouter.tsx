import type { ReactElement } from 'react';
import { ErrorState } from '../components/status/ErrorState';
import { useSessionManager, useSessionState } from '../hooks/useSession';
import { SignInFlow } from '../screens/signIn/SignInFlow';
import { SignedInRouter } from './SignedInRouter';

export function SessionRouter(): ReactElement | null {
  const sessionManager = useSessionManager();
  const { status } = useSessionState();
  switch (status) {
    case 'loading':
      return null;
    case 'error':
      return (
        <ErrorState
          title="Couldn’t read your sign-in"
          message="Your notes are safe. Unlock your phone and try again."
          onRetry={sessionManager.restoreSession}
        />
      );
    case 'signed_out':
      return <SignInFlow />;
    case 'signed_in':
      return <SignedInRouter />;
  }
}
