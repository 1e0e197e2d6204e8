import type { ReactElement } from 'react';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useAppDispatch } from '../../hooks/useStore';
import { refreshAccount } from '../../store';

/** For a launch with neither a cached user nor a connection. */
export function AccountUnavailableBanner(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <InlineBanner
      tone="neutral"
      icon="cloud-offline-outline"
      message="Your account details haven’t loaded. Check your connection."
      action={{ label: 'Retry', onPress: () => dispatch(refreshAccount()) }}
    />
  );
}
