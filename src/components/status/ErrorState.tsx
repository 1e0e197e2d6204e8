import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

type Props = { title: string; message: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      description={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
