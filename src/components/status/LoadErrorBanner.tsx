import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store';
import { InlineBanner } from './InlineBanner';

type Props = {
  /** Completes "Couldn’t load …". */
  subject: string;
  errorMessage: string;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
};

/** For a part of a screen. Offline it has no Retry: `useApi` reloads on reconnect. */
export function LoadErrorBanner({
  subject,
  errorMessage,
  onRetry,
  style,
}: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? (
    <InlineBanner
      tone="neutral"
      message={`Couldn’t load ${subject}. ${errorMessage}`}
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  ) : (
    <InlineBanner
      tone="neutral"
      icon="cloud-offline-outline"
      message={`You’ll see ${subject} when you’re back online.`}
      style={style}
    />
  );
}
