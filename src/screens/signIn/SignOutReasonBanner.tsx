import type { ReactElement } from 'react';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useSessionState } from '../../hooks/useSession';

const BANNER_PROPS_BY_REASON = {
  expired: {
    tone: 'neutral',
    message:
      'You were signed out. Sign in again, and any unsent notes will go through.',
  },
  expired_before_deletion: {
    tone: 'danger',
    message:
      'You were signed out, so your account wasn’t deleted. Sign in and try again.',
  },
  deleted: {
    tone: 'success',
    message: 'Your account and everything in it have been deleted.',
  },
} as const;

export function SignOutReasonBanner(): ReactElement | null {
  const state = useSessionState();
  if (state.status !== 'signed_out' || state.reason === null) {
    return null;
  }
  return <InlineBanner {...BANNER_PROPS_BY_REASON[state.reason]} />;
}
