import {
  type CaseReducerActions,
  original,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createRevision } from './revision';

type Entity = { id: string };

export type LoadState = {
  /** True once the whole list has arrived, from the server or the cache. */
  isComplete: boolean;
  /** Why the last refresh failed, for the agent. */
  errorMessage: string | null;
};

type CollectionState<Item> = {
  entities: Record<string, Item>;
  /** By id. An entry outlives its entity, so a stale read cannot restore it. */
  revisions: Record<string, number>;
  loadState: LoadState;
};

type CollectionReducer<Payload> = (
  state: CollectionState<Entity>,
  action: PayloadAction<Payload>,
) => void;

type CollectionReducers<Item> = {
  itemsReceived: CollectionReducer<{ items: Item[]; revision: number }>;
  itemsRemoved: CollectionReducer<{ ids: string[]; revision: number }>;
  refreshStarted: CollectionReducer<void>;
  /** Removes what the refresh of `revision` did not list, except `retainedIds`. */
  refreshCompleted: CollectionReducer<{
    revision: number;
    retainedIds: string[];
  }>;
  refreshFailed: CollectionReducer<string>;
};

export type CollectionActions<Item> = CaseReducerActions<
  CollectionReducers<Item>,
  string
>;

/** `cachedItems` is null when the cache holds no complete list. */
export function createCollectionState<Item extends Entity>(
  cachedItems: Item[] | null,
): CollectionState<Item> {
  return {
    entities: Object.fromEntries(
      (cachedItems ?? []).map(item => [item.id, item]),
    ),
    revisions: {},
    loadState: { isComplete: cachedItems !== null, errorMessage: null },
  };
}

function removeOlderItems(
  state: CollectionState<Entity>,
  ids: string[],
  revision: number,
): void {
  for (const id of ids) {
    if ((state.revisions[id] ?? 0) < revision) {
      state.revisions[id] = revision;
      delete state.entities[id];
    }
  }
}

/** Returns the reducers of a slice that mirrors a list on the server. */
export function createCollectionReducers<
  Item extends Entity,
>(): CollectionReducers<Item> {
  return {
    itemsReceived: (state, { payload: { items, revision } }) => {
      const { entities, revisions } = original(state) ?? state;
      for (const item of items) {
        if ((revisions[item.id] ?? 0) > revision) {
          continue;
        }
        state.revisions[item.id] = revision;
        // An unchanged item keeps its identity, so its row does not re-render.
        if (JSON.stringify(entities[item.id]) !== JSON.stringify(item)) {
          state.entities[item.id] = item;
        }
      }
    },
    itemsRemoved: (state, { payload: { ids, revision } }) => {
      removeOlderItems(state, ids, revision);
    },
    refreshStarted: state => {
      state.loadState.errorMessage = null;
    },
    refreshCompleted: (state, { payload: { revision, retainedIds } }) => {
      const ids = Object.keys(state.entities).filter(
        id => !retainedIds.includes(id),
      );
      removeOlderItems(state, ids, revision);
      state.loadState.isComplete = true;
    },
    refreshFailed: (state, { payload: errorMessage }) => {
      state.loadState.errorMessage = errorMessage;
    },
  };
}

/** Returns the action that stores `item`, the response to a write, at a new revision. */
export function storeItem<Item>(
  actions: CollectionActions<Item>,
  item: Item,
): UnknownAction {
  return actions.itemsReceived({ items: [item], revision: createRevision() });
}
