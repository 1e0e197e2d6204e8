import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshClients, selectClientsLoadState } from '../../store';
import { ListPlaceholder } from '../status/ListPlaceholder';
import { SkeletonRows } from '../status/SkeletonRows';

type Props = { emptyState: ReactElement };

/** What a list of clients shows while it has no rows. */
export function ClientsPlaceholder({ emptyState }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectClientsLoadState);

  return (
    <ListPlaceholder
      loadState={loadState}
      listName="clients"
      skeleton={<SkeletonRows />}
      emptyState={emptyState}
      onRetry={() => dispatch(refreshClients())}
    />
  );
}
