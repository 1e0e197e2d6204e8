import type { Page } from '@curbnote/common';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Api } from '../api/createApi';
import { getErrorMessage } from '../api/errors';
import { useApi, type RequestState } from './useApi';
import { useApiClient } from './useSession';

type FetchPage<Item> = (api: Api, cursor?: string) => Promise<Page<Item>>;

export type PagedApiResult<Item> = RequestState & {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Never rejects. Does nothing at the end of the list or while a page is loading. */
  loadNextPage: () => Promise<void>;
};

/** The request for the page after `list`. It is in flight until it has an error. */
type NextPageRequest<Item> = { list: Page<Item>; errorMessage: string | null };

function appendPage<Item>(list: Page<Item>, page: Page<Item>): Page<Item> {
  return { items: [...list.items, ...page.items], nextCursor: page.nextCursor };
}

/** `useApi` for a list that loads page by page. `fetchPage` must be memoized. */
export function usePagedApi<Item>(
  fetchPage: FetchPage<Item>,
): PagedApiResult<Item> {
  const api = useApiClient();
  const currentList = useRef<Page<Item>>(undefined);
  const [lastRequest, setLastRequest] = useState<NextPageRequest<Item>>();

  // A reload fetches as many items as are shown, which keeps the scroll position.
  const fetchShownPages = useCallback(async (): Promise<Page<Item>> => {
    let pages = await fetchPage(api);
    const shownCount = currentList.current?.items.length ?? 0;
    while (pages.nextCursor !== null && pages.items.length < shownCount) {
      pages = appendPage(pages, await fetchPage(api, pages.nextCursor));
    }
    return pages;
  }, [api, fetchPage]);
  const { data: list, setData, ...requestState } = useApi(fetchShownPages);

  useEffect(() => {
    currentList.current = list;
  }, [list]);

  const request = lastRequest?.list === list ? lastRequest : undefined;
  const isLoadingMore = request?.errorMessage === null;

  async function loadNextPage(): Promise<void> {
    if (!list?.nextCursor || isLoadingMore || requestState.isLoading) {
      return;
    }
    setLastRequest({ list, errorMessage: null });
    try {
      const page = await fetchPage(api, list.nextCursor);
      if (currentList.current === list) {
        setData(appendPage(list, page));
      }
    } catch (error) {
      if (currentList.current === list) {
        setLastRequest({ list, errorMessage: getErrorMessage(error) });
      }
    }
  }

  return {
    ...requestState,
    errorMessage: request?.errorMessage ?? requestState.errorMessage,
    items: list?.items,
    hasMore: Boolean(list?.nextCursor),
    isLoadingMore,
    loadNextPage,
  };
}
