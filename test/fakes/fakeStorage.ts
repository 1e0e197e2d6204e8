import { Buffer } from 'node:buffer';
import type {
  KeyValueDatabase,
  KeyValueStorage,
} from '../../src/device/KeyValueStorage';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

type FakeStorage = KeyValueStorage & {
  failsReads: boolean;
  failsWrites: boolean;
  failsRemovals: boolean;
  getEntries: (databaseName: string) => Map<string, string>;
  listAllKeys: () => string[];
};

/** Like Android, it accepts a value over 2 MB and then cannot read it. */
export function createFakeStorage(): FakeStorage {
  const databases = new Map<string, Map<string, string>>();

  /** Returns the database's live Map of keys to values. */
  function getEntries(databaseName: string): Map<string, string> {
    const entries = databases.get(databaseName) ?? new Map();
    databases.set(databaseName, entries);
    return entries;
  }

  function assertReadable(value = ''): void {
    if (storage.failsReads || Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error('The storage read failed.');
    }
  }

  function openDatabase(databaseName: string): KeyValueDatabase {
    const entries = getEntries(databaseName);
    const readValue = (key: string): string | null => {
      assertReadable(entries.get(key));
      return entries.get(key) ?? null;
    };
    const setMany: KeyValueDatabase['setMany'] = async values => {
      if (storage.failsWrites) {
        throw new Error('The disk is full.');
      }
      Object.entries(values).forEach(([key, value]) => entries.set(key, value));
    };
    const removeMany: KeyValueDatabase['removeMany'] = async keys => {
      if (storage.failsRemovals) {
        throw new Error('The database is locked.');
      }
      keys.forEach(key => entries.delete(key));
    };
    return {
      getItem: async key => readValue(key),
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, readValue(key)])),
      getAllKeys: async () => {
        assertReadable();
        // SQLite does not return keys in the order of insertion.
        return [...entries.keys()].sort();
      },
      setItem: (key, value) => setMany({ [key]: value }),
      setMany,
      removeItem: key => removeMany([key]),
      removeMany,
      clear: async () => entries.clear(),
    };
  }

  const storage = {
    failsReads: false,
    failsWrites: false,
    failsRemovals: false,
    openDatabase,
    getEntries,
    listAllKeys: () =>
      [...databases.values()].flatMap(entries => [...entries.keys()]),
  };
  return storage;
}
