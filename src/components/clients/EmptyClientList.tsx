import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshClients, selectClientsLoadState } from '../../store';
import { ListPlaceholder } from '../ListPlaceholder';
import { SkeletonRows } from '../SkeletonRows';

type Props = {
  /** The empty state, shown only once every page of clients has loaded. */
  children: ReactElement;
};

export function EmptyClientList({ children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectClientsLoadState);

  return (
    <ListPlaceholder
      loadState={loadState}
      listName="clients"
      skeleton={<SkeletonRows />}
      emptyState={children}
      onRetry={() => dispatch(refreshClients())}
    />
  );
}
