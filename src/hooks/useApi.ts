import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Api } from '../api/createApi';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import { selectIsOnline } from '../store';
import { subscribeToSelector } from '../store/subscribeToSelector';
import { useApiClient } from './useSession';
import { useAppStore } from './useStore';

type FetchData<Data> = (api: Api) => Promise<Data>;

export type RequestState = {
  /** True while a request is in flight, also one that reloads existing data. */
  isLoading: boolean;
  /** Why the last request failed, for the agent. */
  errorMessage: string | null;
  isNotFound: boolean;
  /** Never rejects. */
  reloadData: () => Promise<void>;
};

type ApiResult<Data> = RequestState & {
  /** Survives a failed reload, unless the server answered `not_found`. */
  data: Data | undefined;
  /** Stores the result of a mutation, and ignores the request in flight. */
  setData: (data: Data) => void;
};

type Snapshot<Data> = {
  /** The function that the other fields belong to. */
  source: FetchData<Data> | null;
  isLoading: boolean;
  data?: Data;
  error?: unknown;
};

/**
 * Loads server data when the screen gains focus and when the connection
 * returns. `fetchData` must be memoized: a new function discards the data and
 * loads again. Null loads nothing.
 */
export function useApi<Data>(
  fetchData: FetchData<Data> | null,
): ApiResult<Data> {
  const api = useApiClient();
  const store = useAppStore();
  const latestRequestId = useRef(0);
  const [snapshot, setSnapshot] = useState<Snapshot<Data>>({
    source: null,
    isLoading: false,
  });

  const updateSnapshot = useCallback(
    (fields: Omit<Snapshot<Data>, 'source'>): void =>
      setSnapshot(previous => ({
        source: fetchData,
        data: previous.source === fetchData ? previous.data : undefined,
        ...fields,
      })),
    [fetchData],
  );

  const reloadData = useCallback(async (): Promise<void> => {
    if (fetchData === null) {
      return;
    }
    const requestId = ++latestRequestId.current;
    updateSnapshot({ isLoading: true });
    const result = await fetchData(api).then(
      data => ({ data }),
      error =>
        hasErrorCode(error, 'not_found')
          ? { error, data: undefined }
          : { error },
    );
    if (requestId === latestRequestId.current) {
      updateSnapshot({ ...result, isLoading: false });
    }
  }, [api, fetchData, updateSnapshot]);

  const setData = useCallback(
    (data: Data): void => {
      latestRequestId.current += 1;
      updateSnapshot({ data, isLoading: false });
    },
    [updateSnapshot],
  );

  useFocusEffect(
    useCallback(() => {
      reloadData();
      return subscribeToSelector(store, selectIsOnline, () => {
        if (selectIsOnline(store.getState())) {
          reloadData();
        }
      });
    }, [reloadData, store]),
  );

  const { data, error, isLoading }: Snapshot<Data> =
    snapshot.source === fetchData
      ? snapshot
      : { source: fetchData, isLoading: fetchData !== null };
  return {
    data,
    isLoading,
    errorMessage: error === undefined ? null : getErrorMessage(error),
    isNotFound: hasErrorCode(error, 'not_found'),
    reloadData,
    setData,
  };
}
