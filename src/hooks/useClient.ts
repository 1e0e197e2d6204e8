import type { Client } from '@curbnote/common';
import { useCallback } from 'react';
import { selectClient } from '../store';
import { fetchClient } from '../store/clients/clientThunks';
import { useApi, type RequestState } from './useApi';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns a client from the store, and updates it there like `useApi` data. */
export function useClient(
  clientId: string,
): RequestState & { client: Client | undefined } {
  const dispatch = useAppDispatch();
  const client = useAppSelector(state => selectClient(state, clientId));
  const request = useApi(
    useCallback(() => dispatch(fetchClient(clientId)), [dispatch, clientId]),
  );
  const isRemoved = client === undefined && request.data !== undefined;
  return { ...request, client, isNotFound: request.isNotFound || isRemoved };
}
