import {
  PAGE_DEFAULT_SIZE,
  PAGE_MAX_SIZE,
  type Page,
  type PageQuery,
} from '@curbnote/common';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import type { CollectionActions } from './collection';
import { createRevision } from './revision';
import type { AppThunk } from './types';

/** Passes each page to `onItems` as it arrives. The first one is small, to show early. */
export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
  onItems: (items: Item[]) => void,
): Promise<void> {
  let page = await fetchPage({ limit: PAGE_DEFAULT_SIZE });
  onItems(page.items);
  while (page.nextCursor !== null) {
    page = await fetchPage({ limit: PAGE_MAX_SIZE, cursor: page.nextCursor });
    onItems(page.items);
  }
}

/**
 * Replaces a collection with the items that `fetchItems` passes to `onItems`.
 * `fetchItems` may resolve with the ids of other items to retain. A failure is
 * stored in the collection's `loadState`, so the thunk never rejects.
 */
export function refreshCollection<Item>(
  actions: CollectionActions<Item>,
  fetchItems: (onItems: (items: Item[]) => void) => Promise<string[] | void>,
): AppThunk {
  return (dispatch, _getState, { jobs }) =>
    jobs.runCoalesced(actions.refreshStarted.type, async () => {
      const revision = createRevision();
      dispatch(actions.refreshStarted());
      try {
        const retainedIds = await fetchItems(items => {
          dispatch(actions.itemsReceived({ items, revision }));
        });
        dispatch(
          actions.refreshCompleted({
            revision,
            retainedIds: retainedIds ?? [],
          }),
        );
      } catch (error) {
        dispatch(actions.refreshFailed(getErrorMessage(error)));
      }
    });
}

/** Updates one item of a collection. On `not_found`, removes it and rejects. */
export function fetchItem<Item>(
  actions: CollectionActions<Item>,
  id: string,
  getItem: (id: string) => Promise<Item>,
): AppThunk<Item> {
  return async dispatch => {
    const revision = createRevision();
    try {
      const item = await getItem(id);
      dispatch(actions.itemsReceived({ items: [item], revision }));
      return item;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        dispatch(actions.itemsRemoved({ ids: [id], revision }));
      }
      throw error;
    }
  };
}
