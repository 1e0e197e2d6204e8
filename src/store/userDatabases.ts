import { UserFacingError } from '../api/errors';
import type {
  KeyValueDatabase,
  KeyValueStorage,
} from '../device/KeyValueStorage';

export type UserDatabases = {
  /** A disposable copy of server data. */
  cacheDatabase: KeyValueDatabase;
  /** What exists only on this phone. Every later release must be able to read it. */
  outboxDatabase: KeyValueDatabase;
};

export function openUserDatabases(
  storage: KeyValueStorage,
  userId: string,
): UserDatabases {
  return {
    cacheDatabase: storage.openDatabase(`cache-${userId}`),
    outboxDatabase: storage.openDatabase(`outbox-${userId}`),
  };
}

/** Returns the keys that start with `prefix`, without it. */
export async function listKeySuffixes(
  database: KeyValueDatabase,
  prefix: string,
): Promise<string[]> {
  const keys = await database.getAllKeys();
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** The `catch` handler for a write that the agent is waiting for. */
export function throwStorageError(): never {
  throw new UserFacingError(
    'Couldn’t save on this phone. Free up some space and try again.',
  );
}
