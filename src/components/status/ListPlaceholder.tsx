import type { ReactElement } from 'react';
import type { LoadState } from '../../store';
import { ErrorState } from './ErrorState';

type Props = {
  loadState: LoadState;
  /** The agent's word for the list, such as "clients". */
  listName: string;
  skeleton: ReactElement;
  /** Shown only once the whole list has loaded. */
  emptyState: ReactElement;
  onRetry: () => void;
};

/** The loading, error or empty state of a list that has no rows. */
export function ListPlaceholder({
  loadState: { isComplete, errorMessage },
  listName,
  skeleton,
  emptyState,
  onRetry,
}: Props): ReactElement {
  if (isComplete) {
    return emptyState;
  }
  if (errorMessage === null) {
    return skeleton;
  }
  return (
    <ErrorState
      title={`Couldn’t load your ${listName}`}
      message={errorMessage}
      onRetry={onRetry}
    />
  );
}
