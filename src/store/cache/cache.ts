import {
  clientSchema,
  noteSchema,
  taskSchema,
  userSchema,
  type Client,
  type Note,
  type Task,
  type User,
} from '@curbnote/common';
import type { KeyValueDatabase } from '../../device/KeyValueStorage';
import type { Unsubscribe } from '../../device/types';
import { selectUser } from '../account/accountSlice';
import { selectCacheableNotes } from '../notes/noteSelectors';
import { subscribeToSelector } from '../subscribeToSelector';
import type { AppStore, RootState, SessionServices } from '../types';
import { readShardedList, writeShardedList } from './shardedList';

/** A part is null when the cache has no usable copy of it. */
type CachedData = {
  user: User | null;
  clients: Client[] | null;
  tasks: Task[] | null;
  notes: Note[] | null;
};

export async function readCache(
  database: KeyValueDatabase,
): Promise<CachedData> {
  const [users, clients, tasks, notes] = await Promise.all([
    readShardedList(database, 'user', userSchema),
    readShardedList(database, 'clients', clientSchema),
    readShardedList(database, 'tasks', taskSchema),
    readShardedList(database, 'notes', noteSchema),
  ]);
  return { user: users?.[0] ?? null, clients, tasks, notes };
}

/** Writes each part of the cache when it changes. A partly loaded list is not written. */
export function startCacheWriter(
  store: AppStore,
  { cacheDatabase, jobs }: SessionServices,
): Unsubscribe[] {
  function writeListOnChange<Value>(
    listName: keyof CachedData,
    selectValue: (state: RootState) => Value | null,
    getItems: (value: Value) => unknown[],
  ): Unsubscribe {
    return subscribeToSelector(store, selectValue, () =>
      jobs.runCoalesced(`writeCache:${listName}`, async () => {
        const value = selectValue(store.getState());
        if (value !== null) {
          await writeShardedList(cacheDatabase, listName, getItems(value));
        }
      }),
    );
  }

  return [
    writeListOnChange('user', selectUser, user => [user]),
    writeListOnChange(
      'clients',
      ({ clients }) => (clients.loadState.isComplete ? clients.entities : null),
      Object.values,
    ),
    writeListOnChange(
      'tasks',
      ({ tasks }) => (tasks.loadState.isComplete ? tasks.entities : null),
      Object.values,
    ),
    writeListOnChange(
      'notes',
      state =>
        state.notes.loadState.isComplete ? selectCacheableNotes(state) : null,
      notes => notes,
    ),
  ];
}
