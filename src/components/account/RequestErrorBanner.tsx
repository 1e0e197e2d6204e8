import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { InlineBanner } from '../status/InlineBanner';

type Props = {
  /** Null renders nothing. */
  error: unknown;
  onRetry: () => void;
};

/** Offers Retry, unless the server would refuse the same request again. */
export function RequestErrorBanner({
  error,
  onRetry,
}: Props): ReactElement | null {
  if (error === null) {
    return null;
  }
  const isRefused = hasErrorCode(
    error,
    'invalid_input',
    'rate_limited',
    'wrong_credentials',
  );
  return (
    <InlineBanner
      tone="danger"
      message={getErrorMessage(error)}
      action={isRefused ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  );
}
