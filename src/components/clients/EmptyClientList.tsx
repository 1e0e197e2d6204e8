import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshClients, selectClientsLoadState } from '../../store';
import { ErrorState } from '../ErrorState';
import { SkeletonRows } from '../SkeletonRows';

type Props = {
  /** The empty state, shown only once every page of clients has loaded. */
  children: ReactElement;
};

export function EmptyClientList({ children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { isComplete, errorMessage } = useAppSelector(selectClientsLoadState);
  if (isComplete) {
    return children;
  }
  return errorMessage === null ? (
    <SkeletonRows />
  ) : (
    <ErrorState
      title="Couldn’t load your clients"
      message={errorMessage}
      onRetry={() => dispatch(refreshClients())}
    />
  );
}
